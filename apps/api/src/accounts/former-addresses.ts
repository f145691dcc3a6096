import { formerAddresses, quotaPeriods, users, type Transaction } from "@sustento/db";
import { and, eq, gt, sql } from "drizzle-orm";
import { currentPeriod } from "../quota/allowance";
import type { Foundation } from "../services";
import { hashAddress } from "./addresses";
import type { User } from "./users";

/** Gives a user who takes an address whatever an earlier account left on it. */
export async function inheritAddress(
  tx: Transaction,
  { settings, clock }: Foundation,
  user: User,
): Promise<User> {
  const [former] = await tx
    .select({
      userId: formerAddresses.userId,
      used: formerAddresses.used,
      thisMonth: sql<boolean | null>`${formerAddresses.periodStart} = ${currentPeriod}`,
    })
    .from(formerAddresses)
    .where(
      and(
        eq(formerAddresses.addressHash, hashAddress(settings, user.email)),
        gt(formerAddresses.expiresAt, clock.now()),
      ),
    );
  if (!former || former.userId === user.id) return user;

  if (former.thisMonth)
    await tx
      .insert(quotaPeriods)
      .values({ userId: user.id, periodStart: currentPeriod, used: former.used })
      .onConflictDoUpdate({
        target: [quotaPeriods.userId, quotaPeriods.periodStart],
        set: { used: sql`greatest(${quotaPeriods.used}, ${former.used})` },
      });
  await tx.update(users).set({ cameBack: true }).where(eq(users.id, user.id));
  return { ...user, cameBack: true };
}
