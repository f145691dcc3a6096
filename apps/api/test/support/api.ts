import { randomBytes } from "node:crypto";
import { users } from "@sustento/db";
import { createScratchDatabase } from "@sustento/db/testing";
import { afterAll, inject } from "vitest";
import { openSignIn } from "../../src/accounts/sessions";
import { createApp } from "../../src/app";
import { startJobs, type RunningJobs } from "../../src/jobs/runner";
import type { Mail } from "../../src/mail/mailer";
import { realFoundation } from "../../src/real-services";
import type { Services } from "../../src/services";
import type { Environment } from "../../src/settings";
import { testSettings } from "./settings";

/**
 * The API on a database of its own. Await it at the top of a test file. `services` may be changed
 * between requests, to hand in the fixture that a test needs.
 */
export async function startTestApi(environment: Environment = {}) {
  const database = await createScratchDatabase(inject("templateDatabase"));
  const mails: Mail[] = [];
  let skewMs = 0;
  const services = {
    ...realFoundation(testSettings({ ...environment, DATABASE_URL: database.url })),
    clock: { now: () => new Date(Date.now() + skewMs) },
    mailer: { send: async (mail) => void mails.push(mail) },
    stores: {},
    identities: {},
  } as Services;
  const app = createApp(services);

  let jobs: RunningJobs | undefined;
  afterAll(async () => {
    await jobs?.stop();
    await services.wakeups.close();
    await services.db.$client.end();
    await database.drop();
  });

  function clientFor(token?: string) {
    const headers = {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const send = (method: string) => async (path: string, body?: unknown) => {
      const response = await app.request(path, { method, headers, body: JSON.stringify(body) });
      const isJson = response.headers.get("Content-Type")?.includes("json");
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? await response.json() : await response.text(),
      };
    };
    return { headers, get: send("GET"), post: send("POST"), delete: send("DELETE") };
  }

  async function signIn(email = `${randomBytes(5).toString("hex")}@example.com`) {
    const referralCode = randomBytes(4).toString("hex").toUpperCase();
    const [user] = await services.db
      .insert(users)
      .values({ email, canonicalEmail: email, student: email.endsWith(".edu.pe"), referralCode })
      .returning();
    const token = await openSignIn(services, user.id);
    return { id: user.id, email, token, ...clientFor(token) };
  }

  return {
    app,
    services,
    db: services.db,
    mails,
    nobody: clientFor(),
    clientFor,
    signIn,
    /** Until this is called, submitted queries and other jobs wait in the queue. */
    startJobs: async () => void (jobs ??= await startJobs(services)),
    advanceClock: (ms: number) => void (skewMs += ms),
  };
}
