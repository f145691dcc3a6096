export const PLANS = ["free", "student", "pro"] as const;
export type Plan = (typeof PLANS)[number];

export const MONTHLY_ALLOWANCE: Record<Plan, number> = { free: 10, student: 40, pro: 300 };

export const QUERIES_PER_INVITE = 10;
export const REWARDED_INVITES = 5;

/** Allowances reset at midnight on the 1st in this zone, wherever the user is. */
export const QUOTA_TIME_ZONE = "America/Lima";

export function inviteBonus(qualifiedInvites: number): number {
  return QUERIES_PER_INVITE * Math.min(qualifiedInvites, REWARDED_INVITES);
}
