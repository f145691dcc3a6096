import { randomBytes } from "node:crypto";
import { signInNonces } from "@sustento/db";
import { and, eq, gt } from "drizzle-orm";
import { after, MINUTE_MS } from "../../lib/durations";
import type { Foundation } from "../../services";

export async function issueNonce({ db, clock }: Foundation): Promise<string> {
  const nonce = randomBytes(32).toString("hex");
  await db.insert(signInNonces).values({ nonce, expiresAt: after(clock.now(), 10 * MINUTE_MS) });
  return nonce;
}

export async function spendNonce({ db, clock }: Foundation, nonce: string): Promise<boolean> {
  const spent = await db
    .delete(signInNonces)
    .where(and(eq(signInNonces.nonce, nonce), gt(signInNonces.expiresAt, clock.now())))
    .returning();
  return spent.length > 0;
}
