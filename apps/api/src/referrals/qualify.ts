import { referrals, users, type Transaction } from "@sustento/db";
import { and, eq, sql } from "drizzle-orm";
import { sharesDevice } from "./same-device";

type Status = (typeof referrals.$inferSelect)["status"];

/** Qualifies or rejects the user's pending invite, if the time has come. Hold the user's lock. */
export async function reviewInvite(tx: Transaction, inviteeId: string): Promise<Status | null> {
  const pending = and(eq(referrals.inviteeId, inviteeId), eq(referrals.status, "pending"));
  const [invitee] = await tx
    .select({ student: users.student, everAnswered: users.everAnswered, cameBack: users.cameBack })
    .from(referrals)
    .innerJoin(users, eq(users.id, referrals.inviteeId))
    .where(pending);
  if (!invitee) return null;

  if (invitee.cameBack || (await sharesDevice(tx, inviteeId))) {
    await tx.update(referrals).set({ status: "rejected" }).where(pending);
    return "rejected";
  }
  if (!invitee.student || !invitee.everAnswered) return "pending";
  await tx
    .update(referrals)
    .set({ status: "qualified", qualifiedAt: sql`now()` })
    .where(pending);
  return "qualified";
}

/** Runs in the transaction that settles one of the user's queries as answered. */
export async function noteAnsweredQuery(tx: Transaction, userId: string): Promise<void> {
  const [first] = await tx
    .update(users)
    .set({ everAnswered: true })
    .where(and(eq(users.id, userId), eq(users.everAnswered, false)))
    .returning({ id: users.id });
  if (first) await reviewInvite(tx, userId);
}
