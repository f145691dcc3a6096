import { createHash, randomBytes } from "node:crypto";
import { sessions, type Executor } from "@sustento/db";
import { and, eq, gt } from "drizzle-orm";
import { after, DAY_MS } from "../lib/durations";
import type { Clock, Foundation } from "../services";

const SIGN_IN_LASTS_MS = 180 * DAY_MS;

export interface SignIn {
  userId: string;
  tokenHash: string;
}

function hashOf(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

export async function openSignIn(
  { db, clock }: { db: Executor; clock: Clock },
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  const expiresAt = after(clock.now(), SIGN_IN_LASTS_MS);
  await db.insert(sessions).values({ tokenHash: hashOf(token), userId, expiresAt });
  return token;
}

export async function findSignIn(
  { db, clock }: Foundation,
  token: string,
): Promise<SignIn | undefined> {
  const [signIn] = await db
    .select({ userId: sessions.userId, tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(eq(sessions.tokenHash, hashOf(token)), gt(sessions.expiresAt, clock.now())));
  return signIn;
}

export async function endSignIn({ db }: Foundation, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
