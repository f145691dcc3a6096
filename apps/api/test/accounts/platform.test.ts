import { randomUUID } from "node:crypto";
import { platformIdentities } from "@sustento/db";
import { runOnce, Logger } from "graphile-worker";
import { generateKeyPair, UnsecuredJWT } from "jose";
import { beforeEach, describe, expect, it } from "vitest";
import { connectIdentities } from "../../src/accounts/connect";
import { revokeGrantJob } from "../../src/accounts/platform/grants";
import { HOUR_MS } from "../../src/lib/durations";
import { startTestApi } from "../support/api";
import { testSettings } from "../support/settings";
import { ISSUERS, startIdentityServer } from "./identity-server";
import { anAddress, errorOf, peopleOf, times } from "./people";

const server = await startIdentityServer();
const api = await startTestApi(server.environment);
const { join } = peopleOf(api);
const forger = await generateKeyPair("RS256");

beforeEach(() => {
  server.state.down = false;
  api.services.identities = connectIdentities(api.services);
});

async function claimsFor(provider, overrides = {}) {
  const { nonce, audience } = (await api.nobody.post("/auth/nonce", { provider })).body;
  return {
    iss: ISSUERS[provider],
    aud: audience,
    exp: api.services.clock.now().getTime() / 1000 + 7200,
    sub: randomUUID(),
    nonce,
    email: anAddress("gmail.com"),
    email_verified: true,
    ...overrides,
  };
}

const present = (provider, idToken, extras = {}) =>
  api.nobody.post("/auth/platform", { provider, idToken, deviceId: randomUUID(), ...extras });
const signIn = async (provider, claims = {}, extras = {}) =>
  present(provider, await server.sign(await claimsFor(provider, claims)), extras);
const accountOf = async ({ body }) => (await api.clientFor(body.token).get("/account")).body;

describe.each(["apple", "google"])("%s", (provider) => {
  it("opens the account of its subject, whatever address the token shows later", async () => {
    const { referralCode } = await join();
    const sub = randomUUID();
    const first = await signIn(provider, { sub }, { referralCode });
    expect(first.body).toMatchObject({ status: "signed_in", invite: { accepted: true } });
    for (const email of [undefined, anAddress("unmsm.edu.pe")]) {
      expect(await accountOf(await signIn(provider, { sub, email }))).toEqual(
        await accountOf(first),
      );
    }
  });

  it.each([
    ["another issuer", { iss: "https://id.example" }],
    ["another audience", { aud: "com.example.other" }],
    ["a past expiry", { exp: 1_700_000_000 }],
    ["no expiry", { exp: undefined }],
    ["no nonce", { nonce: undefined }],
    ["a nonce that we never issued", { nonce: "0".repeat(64) }],
    ["no address for a new account", { email: undefined }],
  ])("refuses a token with %s", async (_fault, claims) => {
    expect(errorOf(await signIn(provider, claims))).toBe("identity_refused");
  });

  it("refuses forged, unsigned and mangled tokens", async () => {
    const claims = await claimsFor(provider);
    const tokens = [
      await server.sign(claims, forger.privateKey),
      new UnsecuredJWT(claims).encode(),
      "a.b.c",
    ];
    for (const token of tokens)
      expect(errorOf(await present(provider, token))).toBe("identity_refused");
  });

  it("takes a nonce once, and only while it is fresh", async () => {
    const [token, late] = await times(2, async () => server.sign(await claimsFor(provider)));
    const replies = await times(4, () => present(provider, token));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
    api.advanceClock(HOUR_MS);
    expect(errorOf(await present(provider, late))).toBe("identity_refused");
  });

  it("joins an existing account only with our code for that address", async () => {
    const owner = await join(anAddress("gmail.com"));
    const claims = { sub: randomUUID(), email: owner.email };
    const { linkTicket } = (await signIn(provider, claims)).body;
    await join(anAddress(), { linkTicket });
    await join(owner.email, { linkTicket: linkTicket.slice(0, -4) });
    expect((await signIn(provider, claims)).body.status).toBe("code_needed");
    await join(owner.email, { linkTicket });
    expect((await signIn(provider, claims)).body.userId).toBe(owner.id);
  });

  it("calls a key server's outage an outage", async () => {
    server.state.down = true;
    expect((await signIn(provider)).status).toBe(503);
  });
});

it.each([
  ["google", "unmsm.edu.pe", {}],
  ["google", "unmsm.edu.pe", { hd: "unmsm.edu.pe", email_verified: false }],
  ["apple", "example.com", { email_verified: "false" }],
  ["apple", "unmsm.edu.pe", {}],
])(
  "neither admits nor reserves an address that %s cannot vouch for (%#)",
  async (provider, domain, more) => {
    const claims = { sub: randomUUID(), email: anAddress(domain), ...more };
    const refusal = { status: "code_needed", email: claims.email, linkTicket: expect.any(String) };
    expect((await signIn(provider, claims)).body).toEqual(refusal);
    await join(claims.email);
    expect((await signIn(provider, claims)).body).toEqual(refusal);
  },
);

it.each([
  ["google", "unmsm.edu.pe", { hd: "unmsm.edu.pe", iss: "accounts.google.com" }, "student"],
  ["apple", "privaterelay.appleid.com", { email_verified: "true" }, "free"],
])("takes %s's word for an address at %s", async (provider, domain, more, plan) => {
  const email = anAddress(domain);
  expect(await accountOf(await signIn(provider, { email, ...more }))).toMatchObject({
    email,
    plan,
  });
});

it("keeps Apple's grant encrypted, and revokes it after deletion even across an outage", async () => {
  const { db, services } = api;
  const runJobs = async () => {
    await db.$client.query(
      "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())",
    );
    await runOnce({
      pgPool: db.$client,
      noHandleSignals: true,
      logger: new Logger(() => () => undefined),
      taskList: { [revokeGrantJob.name]: (payload) => revokeGrantJob.run(services, payload) },
    });
  };
  const sub = randomUUID();
  await signIn("apple", { sub }, { authorizationCode: "fresh" });
  const { token } = (await signIn("apple", { sub }, { authorizationCode: "stale" })).body;
  expect(JSON.stringify(await db.select().from(platformIdentities))).not.toContain("refresh-for");

  server.state.down = true;
  expect((await api.clientFor(token).delete("/account")).status).toBe(204);
  await runJobs();
  server.state.down = false;
  await expect
    .poll(() => runJobs().then(() => server.state.revoked), { timeout: 15_000 })
    .toEqual(["refresh-for-fresh"]);
});

it("offers only the providers that have their settings", async () => {
  expect((await api.nobody.get("/auth/providers")).body.providers).toEqual(["apple", "google"]);
  api.services.identities = connectIdentities({ ...api.services, settings: testSettings() });
  expect((await api.nobody.get("/auth/providers")).body.providers).toEqual([]);
  expect((await present("apple", "a.b.c")).status).toBe(404);
});

it("does not start with only some of Apple's settings", () => {
  const settings = { ...api.services.settings, APPLE_TEAM_ID: undefined };
  expect(() => connectIdentities({ ...api.services, settings })).toThrow("APPLE_TEAM_ID");
});
