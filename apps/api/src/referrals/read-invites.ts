import { referrals, users, type Executor } from "@sustento/db";
import type { Account } from "@sustento/shared";
import { eq, or } from "drizzle-orm";
import { maskAddress } from "../accounts/addresses";
import type { User } from "../accounts/users";

const ADDRESSES_SHOWN = 20;

export async function readInvites(
  db: Executor,
  user: User,
): Promise<Pick<Account, "invites" | "invitable">> {
  const sentOrReceived = await db
    .select({ inviterId: referrals.inviterId, status: referrals.status, email: users.email })
    .from(referrals)
    .leftJoin(users, eq(users.id, referrals.inviteeId))
    .where(or(eq(referrals.inviterId, user.id), eq(referrals.inviteeId, user.id)))
    .orderBy(referrals.qualifiedAt);
  const sent = sentOrReceived.filter(({ inviterId }) => inviterId === user.id);
  const qualified = sent.filter(({ status }) => status === "qualified");
  const invited = sent.length < sentOrReceived.length;
  return {
    invites: {
      qualified: qualified.length,
      pending: sent.filter(({ status }) => status === "pending").length,
      addresses: qualified
        .slice(0, ADDRESSES_SHOWN)
        .map(({ email }) => email && maskAddress(email)),
    },
    invitable: !invited && !user.everAnswered && !user.cameBack,
  };
}
