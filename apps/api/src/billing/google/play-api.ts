import { createPrivateKey } from "node:crypto";
import { SignJWT } from "jose";
import { z } from "zod";
import { after, HOUR_MS, MINUTE_MS } from "../../lib/durations";
import type { Clock } from "../../services";
import type { Settings } from "../../settings";
import { InvalidReceipt, StoreUnreachable } from "../store-verifier";

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const TIMEOUT_MS = 5000;
/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const UNKNOWN_PURCHASE = [400, 404, 410];

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();
const subscriptionSchema = z.object({
  subscriptionState: z.string().transform((state) => state.replace("SUBSCRIPTION_STATE_", "")),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountSchema,
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
});

export interface PlayApi {
  readSubscription(token: string): Promise<z.infer<typeof subscriptionSchema>>;
  acknowledge(productId: string, token: string): Promise<void>;
}

function withoutVerdict(error: unknown): never {
  const known = error instanceof InvalidReceipt || error instanceof StoreUnreachable;
  throw known ? error : new StoreUnreachable("google_no_reply", error);
}

/** The Google Play Developer API, called as a service account. */
export function createPlayApi(
  settings: Settings,
  clock: Clock,
  account: { email: string; key: string },
): PlayApi {
  const purchases = `${settings.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${settings.ANDROID_PACKAGE}/purchases`;
  let access: { token: string; until: Date } | undefined;

  async function accessToken(): Promise<string> {
    const now = clock.now();
    if (access && access.until > now) return access.token;
    const assertion = await new SignJWT({ iss: account.email, scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setAudience(settings.GOOGLE_TOKEN_URL)
      .setIssuedAt(now)
      .setExpirationTime(after(now, HOUR_MS))
      .sign(createPrivateKey(account.key));
    const response = await fetch(settings.GOOGLE_TOKEN_URL, {
      method: "POST",
      body: new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new StoreUnreachable(`google_token_${response.status}`);
    const grant = grantSchema.parse(JSON.parse(body));
    access = { token: grant.access_token, until: after(now, grant.expires_in * 1000 - MINUTE_MS) };
    return access.token;
  }

  async function call(path: string, request?: RequestInit): Promise<string> {
    const response = await fetch(`${purchases}/${path}`, {
      ...request,
      headers: {
        Authorization: `Bearer ${await accessToken()}`,
        "Content-Type": "application/json",
      },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.ok) return body;
    if (response.status === 401) access = undefined;
    throw UNKNOWN_PURCHASE.includes(response.status)
      ? new InvalidReceipt("Unknown to Google Play")
      : new StoreUnreachable(`google_play_${response.status}`);
  }

  return {
    readSubscription: (token) =>
      call(`subscriptionsv2/tokens/${token}`)
        .then((body) => subscriptionSchema.parse(JSON.parse(body)))
        .catch(withoutVerdict),
    async acknowledge(productId, token) {
      const path = `subscriptions/${productId}/tokens/${token}:acknowledge`;
      await call(path, { method: "POST", body: "{}" }).catch(withoutVerdict);
    },
  };
}
