import { emailCodes, formerAddresses, quotaPeriods, users, type Transaction } from "@sustento/db";
import { and, eq, gt, sql } from "drizzle-orm";
import { currentPeriod, readAllowance } from "../quota/allowance";
import type { Foundation } from "../services";
import { hashAddress } from "./addresses";
import { after, DAY_MS } from "./durations";
import type { User } from "./users";

/** How long the hashes that stop repeated invites outlive an account. */
export const REMEMBERED_MS = 365 * DAY_MS;

/** Notes the user's address as left behind, with this month's usage on it and on their earlier ones. */
export async function leaveAddress(
  tx: Transaction,
  { settings, clock }: Foundation,
  user: User,
): Promise<void> {
  const addressHash = hashAddress(settings, user.email);
  const { quota } = await readAllowance(tx, user.id);
  const usage = { periodStart: currentPeriod, used: quota.used };
  const note = { ...usage, userId: user.id, expiresAt: after(clock.now(), REMEMBERED_MS) };
  await tx.update(formerAddresses).set(usage).where(eq(formerAddresses.userId, user.id));
  await tx
    .insert(formerAddresses)
    .values({ addressHash, ...note })
    .onConflictDoUpdate({ target: formerAddresses.addressHash, set: note });
  await tx.delete(emailCodes).where(eq(emailCodes.addressHash, addressHash));
}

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
