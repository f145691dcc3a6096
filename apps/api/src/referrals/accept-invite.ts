import { referrals, type Database, type Transaction } from "@sustento/db";
import { eq } from "drizzle-orm";
import { lockUser, type User } from "../accounts/users";
import { t } from "../i18n";
import { ApiError } from "../lib/api-error";
import { reviewInvite } from "./qualify";
import { findInviterId } from "./referral-codes";

type Outcome =
  | "accepted"
  | "unknown"
  | "own"
  | "already_invited"
  | "too_late"
  | "came_back"
  | "mutual"
  | "same_device";

async function attach(tx: Transaction, invitee: User, typedCode: string): Promise<Outcome> {
  const inviterId = await findInviterId(tx, typedCode);
  if (!inviterId) return "unknown";
  if (inviterId === invitee.id) return "own";

  const [earlier] = await tx.select().from(referrals).where(eq(referrals.inviteeId, invitee.id));
  if (earlier) {
    const repeated = earlier.inviterId === inviterId && earlier.status !== "rejected";
    return repeated ? "accepted" : "already_invited";
  }
  if (invitee.everAnswered) return "too_late";
  if (invitee.cameBack) return "came_back";

  const [referral] = await tx
    .insert(referrals)
    .values({ inviterId, inviteeId: invitee.id, status: "pending" })
    .onConflictDoNothing()
    .returning({ id: referrals.id });
  if (!referral) return "mutual";
  return (await reviewInvite(tx, invitee.id)) === "rejected" ? "same_device" : "accepted";
}

/** Never throws a refusal, so that a wrong code cannot undo a sign-in. Hold the invitee's lock. */
export async function acceptInvite(
  tx: Transaction,
  invitee: User,
  typedCode: string,
): Promise<{ accepted: boolean; message: string }> {
  const outcome = await attach(tx, invitee, typedCode);
  return { accepted: outcome === "accepted", message: t(`accounts:invite.${outcome}`) };
}

/** For a code entered after signing in. */
export async function enterInviteCode(db: Database, userId: string, code: string): Promise<void> {
  const { accepted, message } = await db.transaction(async (tx) =>
    acceptInvite(tx, await lockUser(tx, userId), code),
  );
  if (!accepted) throw new ApiError(422, "invite_refused", message);
}
