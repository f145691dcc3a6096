import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { MINUTE_MS } from "../../src/lib/durations";
import { noteAnsweredQuery } from "../../src/referrals/qualify";

export const errorOf = (reply) => reply.body.error?.code;
export const times = (count, act) => Promise.all(Array.from({ length: count }, (_, i) => act(i)));

export const anAddress = (domain = "example.com") => `u${randomUUID().slice(0, 8)}@${domain}`;

/** People who use the API as the app does, reading their codes from the mails. */
export function peopleOf(api) {
  const lastCode = () => /^\d{6}$/m.exec(api.mails.at(-1).text)[0];

  async function askCode(email, client = api.nobody, path = "/auth/code") {
    api.advanceClock(MINUTE_MS);
    expect((await client.post(path, { email })).status).toBe(200);
    return lastCode();
  }

  const verify = (email, code, extras = {}) =>
    api.nobody.post("/auth/verify", { email, code, deviceId: randomUUID(), ...extras });

  async function join(email = anAddress(), extras = {}) {
    const { status, body } = await verify(email, await askCode(email), extras);
    expect(status).toBe(200);
    const client = api.clientFor(body.token);
    const account = async () => (await client.get("/account")).body;
    return {
      ...client,
      ...(await account()),
      invite: body.invite,
      account,
      total: async () => (await account()).quota.total,
      getAnswer: () => api.db.transaction((tx) => noteAnsweredQuery(tx, body.userId)),
      async moveTo(address) {
        const code = await askCode(address, client, "/account/email/code");
        return client.post("/account/email", { email: address, code });
      },
    };
  }

  return { lastCode, askCode, verify, join };
}
