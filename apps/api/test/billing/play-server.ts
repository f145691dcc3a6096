import { randomUUID } from "node:crypto";
import { PRO_PRODUCT_ID } from "@sustento/shared";
import { Hono } from "hono";
import { exportPKCS8, generateKeyPair, jwtVerify } from "jose";
import { afterAll } from "vitest";
import { listen } from "../../src/lib/listen";
import { day } from "./app-store";

const CLIENT_EMAIL = "billing@sustento.example";
const PURCHASES = "/androidpublisher/v3/applications/pe.sustento.app/purchases";
const ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";

/** Google's token endpoint and the two calls of the Play Developer API, on loopback. */
export async function startPlayServer() {
  const keys = await generateKeyPair("RS256", { extractable: true });
  const subscriptions = new Map();
  const state = {
    accessToken: randomUUID(),
    readFault: null as (() => Response) | null,
    refusesAcknowledgements: false,
    reads: [] as string[],
  };

  const app = new Hono()
    .post("/token", async (context) => {
      const { assertion, grant_type } = await context.req.parseBody();
      const expected = { issuer: CLIENT_EMAIL, audience: context.req.url };
      const { payload } = await jwtVerify(assertion, keys.publicKey, expected);
      return grant_type === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
        payload.scope === "https://www.googleapis.com/auth/androidpublisher"
        ? context.json({ access_token: state.accessToken, expires_in: 3599 })
        : context.json({ error: "invalid_grant" }, 400);
    })
    .use(async (context, next) =>
      context.req.header("Authorization") === `Bearer ${state.accessToken}`
        ? next()
        : context.json({}, 401),
    )
    .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, (context) => {
      const { token } = context.req.param();
      state.reads.push(token);
      const found = subscriptions.get(token);
      return state.readFault?.() ?? context.json(found ?? {}, found ? 200 : 400);
    })
    .post(`${PURCHASES}/subscriptions/${PRO_PRODUCT_ID}/tokens/:call`, (context) => {
      const [token, verb] = context.req.param("call").split(":");
      if (state.refusesAcknowledgements || verb !== "acknowledge") return context.json({}, 503);
      subscriptions.get(token).acknowledgementState = ACKNOWLEDGED;
      return context.body(null, 204);
    });
  const server = await listen(app.fetch, { port: 0, host: "127.0.0.1" });
  afterAll(() => server.close());
  const url = `http://127.0.0.1:${server.port}`;

  function set(token: string, subscriptionState: string, expiry?: number, fields = {}) {
    subscriptions.set(token, {
      acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
      ...subscriptions.get(token),
      subscriptionState: `SUBSCRIPTION_STATE_${subscriptionState}`,
      lineItems: [{ productId: PRO_PRODUCT_ID, expiryTime: expiry && new Date(expiry) }],
      ...fields,
    });
    return token;
  }

  return {
    state,
    set,
    /** Returns the new purchase's token. */
    sell: (fields = {}) => set(`abc.AO-${randomUUID()}`, "ACTIVE", day(30), fields),
    isAcknowledged: (token: string) =>
      subscriptions.get(token).acknowledgementState === ACKNOWLEDGED,
    environment: {
      GOOGLE_PLAY_URL: url,
      GOOGLE_TOKEN_URL: `${url}/token`,
      GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
      GOOGLE_PLAY_PRIVATE_KEY: (await exportPKCS8(keys.privateKey)).replaceAll("\n", "\\n"),
    },
  };
}
