import { entitlements, quotaPeriods, referrals, users, type Executor } from "@sustento/db";
import {
  inviteBonus,
  MONTHLY_ALLOWANCE,
  QUOTA_TIME_ZONE,
  type Plan,
  type Quota,
} from "@sustento/shared";
import { and, eq, gt, sql } from "drizzle-orm";
import { unauthorized } from "../lib/api-error";

const monthStart = sql`date_trunc('month', now() at time zone ${QUOTA_TIME_ZONE})`;

/** This month in Lima, by the database's clock, so that all processes agree on it. */
export const currentPeriod = sql<string>`${monthStart}::date`;

export interface Allowance {
  plan: Plan;
  quota: Quota;
}

/** Plan and limit are derived on each read, so a purchase, expiry or invite applies at once. */
export async function readAllowance(db: Executor, userId: string): Promise<Allowance> {
  const [row] = await db
    .select({
      student: users.student,
      used: quotaPeriods.used,
      subscriptions: db.$count(
        entitlements,
        and(
          eq(entitlements.userId, userId),
          eq(entitlements.active, true),
          gt(entitlements.expiresAt, sql`now()`),
        ),
      ),
      invites: db.$count(
        referrals,
        and(eq(referrals.inviterId, userId), eq(referrals.status, "qualified")),
      ),
      resetsAt: sql`(${monthStart} + interval '1 month') at time zone ${QUOTA_TIME_ZONE}`.mapWith(
        users.createdAt,
      ),
    })
    .from(users)
    .leftJoin(
      quotaPeriods,
      and(eq(quotaPeriods.userId, users.id), eq(quotaPeriods.periodStart, currentPeriod)),
    )
    .where(eq(users.id, userId));
  if (!row) throw unauthorized();

  const plan = row.subscriptions > 0 ? "pro" : row.student ? "student" : "free";
  const used = row.used ?? 0;
  const total = MONTHLY_ALLOWANCE[plan] + inviteBonus(row.invites);
  return {
    plan,
    quota: {
      used,
      total,
      remaining: Math.max(0, total - used),
      resetsAt: row.resetsAt.toISOString(),
    },
  };
}
