import { referrals, users, type Transaction } from "@sustento/db";
import { and, eq, exists, sql } from "drizzle-orm";

/** Runs in the transaction that settles one of the user's queries as answered. */
export async function noteAnsweredQuery(tx: Transaction, userId: string): Promise<void> {
  const student = tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users.student, true)));
  await tx
    .update(referrals)
    .set({ status: "qualified", qualifiedAt: sql`now()` })
    .where(and(eq(referrals.inviteeId, userId), eq(referrals.status, "pending"), exists(student)));
}
