import { codeEvents, type Transaction } from "@sustento/db";
import { EMAIL_CODE } from "@sustento/shared";
import { and, desc, eq } from "drizzle-orm";
import { DAY_MS, HOUR_MS } from "../../lib/durations";

export const TRIES_PER_CODE = 5;

// Sliding windows: fixed ones would allow twice as much across their boundary.
const LIMITS = {
  sent: [
    { most: 1, withinMs: EMAIL_CODE.resendAfterSeconds * 1000 },
    { most: 5, withinMs: HOUR_MS },
    { most: 10, withinMs: DAY_MS },
  ],
  missed: [{ most: 15, withinMs: DAY_MS }],
};

/** How long until the address may have one more such event. Hold the address's lock. */
export async function secondsUntilAllowed(
  tx: Transaction,
  addressHash: string,
  kind: keyof typeof LIMITS,
  now: Date,
): Promise<number> {
  const newestFirst = await tx
    .select({ at: codeEvents.at })
    .from(codeEvents)
    .where(and(eq(codeEvents.addressHash, addressHash), eq(codeEvents.kind, kind)))
    .orderBy(desc(codeEvents.at));
  const waitsMs = LIMITS[kind].map(({ most, withinMs }) => {
    const oldest = newestFirst[most - 1];
    return oldest ? oldest.at.getTime() + withinMs - now.getTime() : 0;
  });
  return Math.ceil(Math.max(0, ...waitsMs) / 1000);
}
