import { charges, quotaPeriods, type Transaction } from "@sustento/db";
import { and, eq, sql } from "drizzle-orm";
import { currentPeriod } from "./allowance";

export type ChargeOutcome = Exclude<typeof charges.$inferSelect.state, "reserved">;

export async function wasEverSubmitted(tx: Transaction, queryId: string): Promise<boolean> {
  return (await tx.$count(charges, eq(charges.queryId, queryId))) > 0;
}

/** Takes one query from this month's allowance. False if that id was ever used, by anyone. */
export async function reserveCharge(
  tx: Transaction,
  userId: string,
  queryId: string,
): Promise<boolean> {
  const { rowCount } = await tx.execute(sql`
    with charge as (
      insert into ${charges} (query_id, user_id, period_start, state)
      values (${queryId}, ${userId}, ${currentPeriod}, 'reserved')
      on conflict do nothing
      returning user_id, period_start
    )
    insert into ${quotaPeriods} (user_id, period_start, used)
    select user_id, period_start, 1 from charge
    on conflict (user_id, period_start) do update set used = ${quotaPeriods.used} + 1`);
  return rowCount === 1;
}

/** Keeps a reservation, or gives it back to the month it came from. Only the first call counts. */
export async function settleCharge(
  tx: Transaction,
  queryId: string,
  outcome: ChargeOutcome,
): Promise<void> {
  const [charge] = await tx
    .update(charges)
    .set({ state: outcome })
    .where(and(eq(charges.queryId, queryId), eq(charges.state, "reserved")))
    .returning();
  if (!charge || outcome === "charged") return;
  await tx
    .update(quotaPeriods)
    .set({ used: sql`greatest(${quotaPeriods.used} - 1, 0)` })
    .where(
      and(eq(quotaPeriods.userId, charge.userId), eq(quotaPeriods.periodStart, charge.periodStart)),
    );
}
