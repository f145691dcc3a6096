import { createHash, randomBytes } from "node:crypto";
import { sessions } from "@sustento/db";
import { and, eq, gt } from "drizzle-orm";
import type { Foundation } from "../services";

const SIGN_IN_LASTS_MS = 180 * 24 * 60 * 60 * 1000;

export interface SignIn {
  userId: string;
  tokenHash: string;
}

function hashOf(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

export async function openSignIn({ db, clock }: Foundation, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  const expiresAt = new Date(clock.now().getTime() + SIGN_IN_LASTS_MS);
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
