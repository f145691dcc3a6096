import { quotaPeriods, type Transaction } from "@sustento/db";
import { sql, type SQL } from "drizzle-orm";
import { currentPeriod, readAllowance } from "./allowance";

// An address or a subscription carries the month's usage from one account to the next, or starting
// afresh would renew its allowance.

export async function usageToLeave(
  tx: Transaction,
  userId: string,
): Promise<{ periodStart: SQL<string>; used: number }> {
  const { quota } = await readAllowance(tx, userId);
  return { periodStart: currentPeriod, used: quota.used };
}

/** Hold the user's lock. */
export async function takeOverUsage(
  tx: Transaction,
  userId: string,
  { periodStart, used }: { periodStart: string | null; used: number },
): Promise<void> {
  if (!periodStart) return;
  await tx
    .insert(quotaPeriods)
    .values({ userId, periodStart, used })
    .onConflictDoUpdate({
      target: [quotaPeriods.userId, quotaPeriods.periodStart],
      set: { used: sql`greatest(${quotaPeriods.used}, ${used})` },
    });
}
