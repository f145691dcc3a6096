import type { entitlements } from "@sustento/db";
import { after, DAY_MS, HOUR_MS } from "../lib/durations";
import type { Statement } from "./store-verifier";

/** How long Pro waits for word of a renewal. Word that it did not renew ends it at once. */
const RENEWAL_MARGIN_MS = 2 * DAY_MS;

export type Entitlement = typeof entitlements.$inferSelect;
type Standing = Omit<
  Entitlement,
  "store" | "purchaseId" | "userId" | "replaced" | "leftPeriodStart" | "leftUsed"
>;

function nextCheck({ status, paidUntil }: Statement, now: Date): Date {
  if (status === "ended") return after(now, DAY_MS);
  const left = paidUntil.getTime() - now.getTime();
  return after(now, status === "active" && left > 0 ? Math.min(left, DAY_MS) : HOUR_MS);
}

export function standingOf(statement: Statement, now: Date): Standing {
  return {
    productId: statement.productId,
    active: statement.status === "active",
    expiresAt: after(statement.paidUntil, statement.mayRenew ? RENEWAL_MARGIN_MS : 0),
    sandbox: statement.sandbox,
    periodStartedAt: statement.periodStartedAt ?? null,
    statedAt: statement.statedAt ?? null,
    nextCheckAt: statement.needsPolling ? nextCheck(statement, now) : null,
  };
}

/** Statements arrive late, twice and out of order. A missing date counts as the earliest. */
export function isOutdated(arriving: Standing, held: Standing): boolean {
  const lead = (date: "periodStartedAt" | "statedAt"): number =>
    Number(arriving[date]) - Number(held[date]);
  return (lead("periodStartedAt") || lead("statedAt")) < 0;
}

export function givesPro({ active, expiresAt }: Standing, now: Date): boolean {
  return active && expiresAt > now;
}
