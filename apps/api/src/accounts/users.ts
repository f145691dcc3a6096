import { users, type Executor, type Transaction } from "@sustento/db";
import { eq } from "drizzle-orm";
import { unauthorized } from "../lib/api-error";
import { canonicalAddress } from "./addresses";

export type User = typeof users.$inferSelect;

export async function lockUser(tx: Transaction, userId: string): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) throw unauthorized();
  return user;
}

/** Inside a transaction, this locks the row that it finds. */
export async function findUserByAddress(db: Executor, email: string): Promise<User | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.canonicalEmail, canonicalAddress(email)))
    .for("no key update");
  return user;
}
