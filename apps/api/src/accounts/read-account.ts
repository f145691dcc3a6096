import { users } from "@sustento/db";
import type { Account } from "@sustento/shared";
import { eq } from "drizzle-orm";
import { unauthorized } from "../lib/api-error";
import { readAllowance } from "../quota/allowance";
import type { Foundation } from "../services";

export async function readAccount({ db }: Foundation, userId: string): Promise<Account> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw unauthorized();
  const { id, email, referralCode } = user;
  return { id, email, referralCode, ...(await readAllowance(db, userId)) };
}
