import { isStudentAddress } from "@sustento/shared";
import { importPKCS8, SignJWT } from "jose";
import { z } from "zod";
import { after, MINUTE_MS } from "../../lib/durations";
import type { Foundation } from "../../services";
import { SettingsError } from "../../settings";
import type { IdentityVerifier } from "../identity-verifier";
import { idTokenVerifier } from "./id-token";

const ISSUER = "https://appleid.apple.com";
const TIMEOUT_MS = 5000;

const tokenReplySchema = z.object({ refresh_token: z.string() });

export function connectApple({ settings, clock }: Foundation): IdentityVerifier | undefined {
  const { APPLE_TEAM_ID: team, APPLE_SIGN_IN_KEY_ID: kid, APPLE_SIGN_IN_KEY: key } = settings;
  if (!kid && !key) return undefined;
  if (!team || !kid || !key)
    throw new SettingsError(
      "Sign in with Apple needs APPLE_TEAM_ID, APPLE_SIGN_IN_KEY_ID and APPLE_SIGN_IN_KEY.",
    );

  const post = async (path: string, fields: Record<string, string>): Promise<string> => {
    const secret = await new SignJWT({ iss: team, sub: settings.APPLE_BUNDLE_ID, aud: ISSUER })
      .setProtectedHeader({ alg: "ES256", kid })
      .setIssuedAt(clock.now())
      .setExpirationTime(after(clock.now(), 5 * MINUTE_MS))
      .sign(await importPKCS8(key, "ES256"));
    const response = await fetch(settings.APPLE_ID_URL + path, {
      method: "POST",
      body: new URLSearchParams({
        client_id: settings.APPLE_BUNDLE_ID,
        client_secret: secret,
        ...fields,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`Apple answered ${path} with HTTP ${response.status}`);
    return body;
  };

  return {
    ...idTokenVerifier(clock, {
      keysUrl: `${settings.APPLE_ID_URL}/auth/keys`,
      issuer: [ISSUER],
      audience: settings.APPLE_BUNDLE_ID,
      // Apple checks an address once, perhaps years before its owner left the university.
      vouchesFor: (email) => !isStudentAddress(email),
    }),
    grants: {
      async redeem(code) {
        const reply = await post("/auth/token", { code, grant_type: "authorization_code" });
        return tokenReplySchema.parse(JSON.parse(reply)).refresh_token;
      },
      async revoke(token) {
        await post("/auth/revoke", { token, token_type_hint: "refresh_token" });
      },
    },
  };
}
