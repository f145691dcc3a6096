import { entitlements, type Transaction } from "@sustento/db";
import { eq } from "drizzle-orm";
import { takeOverUsage, usageToLeave } from "../quota/left-usage";
import type { Entitlement } from "./standing";

/** Before a user is deleted: their purchases keep this month's usage for whoever restores them. */
export async function leavePurchases(tx: Transaction, userId: string): Promise<void> {
  const { periodStart, used } = await usageToLeave(tx, userId);
  await tx
    .update(entitlements)
    .set({ leftPeriodStart: periodStart, leftUsed: used })
    .where(eq(entitlements.userId, userId));
}

export function inheritPurchase(tx: Transaction, userId: string, held: Entitlement): Promise<void> {
  return takeOverUsage(tx, userId, { periodStart: held.leftPeriodStart, used: held.leftUsed });
}
