import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from "jose";
import { afterAll } from "vitest";

export const ISSUERS = {
  apple: "https://appleid.apple.com",
  google: "https://accounts.google.com",
};

/** Apple's and Google's keys, and Apple's token and revocation endpoints, on loopback. */
export async function startIdentityServer() {
  const signing = await generateKeyPair("RS256");
  const developer = await generateKeyPair("ES256", { extractable: true });
  const keys = [{ ...(await exportJWK(signing.publicKey)), kid: "one", alg: "RS256" }];
  const state = { down: false, revoked: [] };

  async function formFromOurApp(context) {
    const form = await context.req.parseBody();
    const expected = { issuer: "TEAM123456", subject: form.client_id, audience: ISSUERS.apple };
    await jwtVerify(form.client_secret, developer.publicKey, expected);
    return form;
  }

  const app = new Hono()
    .use(async (context, next) => (state.down ? context.body(null, 503) : next()))
    .get("/auth/keys", (context) => context.json({ keys }))
    .post("/auth/token", async (context) => {
      const { code, grant_type } = await formFromOurApp(context);
      return grant_type === "authorization_code" && code !== "stale"
        ? context.json({ refresh_token: `refresh-for-${code}` })
        : context.json({ error: "invalid_grant" }, 400);
    })
    .post("/auth/revoke", async (context) => {
      state.revoked.push((await formFromOurApp(context)).token);
      return context.body(null);
    });
  const server = serve({
    fetch: app.fetch,
    hostname: "127.0.0.1",
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(server, "listening");
  afterAll(() => void server.close());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    state,
    sign: (claims, key = signing.privateKey) =>
      new SignJWT(claims).setProtectedHeader({ alg: "RS256", kid: "one" }).sign(key),
    environment: {
      APPLE_ID_URL: url,
      APPLE_TEAM_ID: "TEAM123456",
      APPLE_SIGN_IN_KEY_ID: "KEY1234567",
      APPLE_SIGN_IN_KEY: (await exportPKCS8(developer.privateKey)).replaceAll("\n", "\\n"),
      GOOGLE_KEYS_URL: `${url}/auth/keys`,
      GOOGLE_WEB_CLIENT_ID: "sustento.apps.googleusercontent.com",
    },
  };
}
