import { referrals, users, type Executor } from "@sustento/db";
import type { Account } from "@sustento/shared";
import { and, eq, type SQL } from "drizzle-orm";
import { maskAddress } from "../accounts/addresses";
import type { User } from "../accounts/users";

const ADDRESSES_SHOWN = 20;

export async function readInvites(
  db: Executor,
  user: User,
): Promise<Pick<Account, "invites" | "invitable">> {
  const sent = (status: "qualified" | "pending"): SQL | undefined =>
    and(eq(referrals.inviterId, user.id), eq(referrals.status, status));
  const [{ qualified = 0, pending = 0, received = 0 } = {}] = await db
    .select({
      qualified: db.$count(referrals, sent("qualified")),
      pending: db.$count(referrals, sent("pending")),
      received: db.$count(referrals, eq(referrals.inviteeId, user.id)),
    })
    .from(users)
    .where(eq(users.id, user.id));
  const first = await db
    .select({ email: users.email })
    .from(referrals)
    .leftJoin(users, eq(users.id, referrals.inviteeId))
    .where(sent("qualified"))
    .orderBy(referrals.qualifiedAt)
    .limit(ADDRESSES_SHOWN);
  return {
    invites: {
      qualified,
      pending,
      addresses: first.map(({ email }) => email && maskAddress(email)),
    },
    invitable: received === 0 && !user.everAnswered && !user.cameBack,
  };
}
