import type { Account } from "@sustento/shared";
import { releaseAbandonedQuery } from "../queries/abandoned";
import { readAllowance } from "../quota/allowance";
import { readInvites } from "../referrals/read-invites";
import type { Runtime } from "../services";
import { readUser } from "./users";

export async function readAccount(runtime: Runtime, userId: string): Promise<Account> {
  const { db } = runtime;
  await releaseAbandonedQuery(runtime, userId);
  const user = await readUser(db, userId);
  return {
    id: user.id,
    email: user.email,
    referralCode: user.referralCode,
    ...(await readAllowance(db, userId)),
    ...(await readInvites(db, user)),
  };
}
