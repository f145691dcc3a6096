import { constants, gunzipSync } from "node:zlib";
import { connectDatabase, rateLimits } from "@sustento/db";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, it, onTestFinished } from "vitest";
import { purgeRateLimits } from "../src/cron/purge-rate-limits";
import { purgeSpentJobs } from "../src/cron/purge-spent-jobs";
import { gzipEachChunk } from "../src/lib/gzip-stream";
import { createLogger } from "../src/lib/logger";
import { clientAddress } from "../src/middleware/client-address";
import type { Services } from "../src/services";
import { readSettings } from "../src/settings";
import { startTestApi } from "./support/api";

const api = await startTestApi();
const user = await api.signIn();

function handIn(services: Partial<Services>) {
  const before = { ...api.services };
  Object.assign(api.services, services);
  onTestFinished(() => void Object.assign(api.services, before));
}

async function closedDatabase() {
  const db = connectDatabase({
    url: api.services.settings.DATABASE_URL,
    poolSize: 1,
    onConnectionError() {},
  });
  await db.$client.end();
  return db;
}

describe("a reply", () => {
  it("is never stored, framed or sniffed", async () => {
    const { status, headers } = await api.nobody.get("/health");
    expect(status).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer",
    });
  });

  it("to an unknown path has the shape of every other error", async () => {
    expect(await api.nobody.get("/nada")).toMatchObject({
      status: 404,
      body: { error: { code: "not_found", message: "No encontramos lo que buscas." } },
    });
  });

  it("is logged by its id and route, with nothing that the user sent", async () => {
    const lines: string[] = [];
    handIn({
      logger: createLogger("info", { write: (line) => lines.push(line) }),
      db: await closedDatabase(),
    });
    const id = crypto.randomUUID();
    const { headers } = await user.get(`/queries/${id}?secreto`);
    await api.nobody.post("/auth/code", { email: "secreto@example.com" });
    await api.nobody.get("/secreto");
    api.services.logger.error({ err: new Error("params:\nsecreto\n    at secreto") }, "failed");

    const requestId = headers.get("X-Request-Id");
    expect(
      lines.map((line) => JSON.parse(line)).filter((line) => line.requestId === requestId),
    ).toMatchObject([{ msg: "request failed" }, { route: "/queries/:id", status: 503 }]);
    for (const secret of [id, user.token, "secreto"]) expect(lines.join()).not.toContain(secret);
  });
});

describe("a body", () => {
  it.each([
    ["/queries", 32],
    ["/billing/x", 64],
    ["/thesis/x", 512],
  ])("for %s may hold %i kB", async (path, kilobytes) => {
    const ofSize = (bytes: number) => ({ a: "a".repeat(bytes - '{"a":""}'.length) });
    expect((await user.post(path, ofSize(kilobytes * 1024))).status).not.toBe(413);
    expect(await user.post(path, ofSize(kilobytes * 1024 + 1))).toMatchObject({
      status: 413,
      body: { error: { code: "too_large" } },
    });
  });

  it.each([
    [`{"a":${"[".repeat(15_000)}${"]".repeat(15_000)}}`, "anidados"],
    ['{"question":', "JSON"],
    ["[]", "JSON"],
  ])("that is malformed is refused with its cause (%#)", async (body, cause) => {
    const response = await api.app.request("/queries", {
      method: "POST",
      headers: user.headers,
      body,
    });
    expect([response.status, await response.text()]).toEqual([400, expect.stringContaining(cause)]);
  });
});

describe("without its database", () => {
  it("the API is alive but unready, and asks for a retry rather than a new sign-in", async () => {
    handIn({ db: await closedDatabase() });
    expect((await api.nobody.get("/health/live")).status).toBe(200);
    const calls = [
      api.nobody.get("/health"),
      user.get("/history"),
      api.nobody.post("/auth/code", { email: "ana@example.com" }),
    ];
    for (const { status, headers } of await Promise.all(calls))
      expect([status, headers.get("Retry-After")]).toEqual([503, "5"]);
  });

  it("a transaction that cannot begin gives its connection back", async () => {
    const pool = api.db.$client;
    pool.once("acquire", (client) => client.connection.stream.destroy());
    await expect(api.db.transaction(async () => {})).rejects.toThrow("begin");
    expect(pool.idleCount).toBe(pool.totalCount);
  });
});

it.each([
  ["203.0.113.9", "198.51.100.1", 0, "203.0.113.9"],
  ["::ffff:203.0.113.9", undefined, 1, "203.0.113.9"],
  ["192.0.2.1", "198.51.100.1, 203.0.113.9", 1, "203.0.113.9"],
  ["192.0.2.1", "198.51.100.1, 203.0.113.9:4711, 192.0.2.2", 2, "203.0.113.9"],
  ["192.0.2.1", "[2001:DB8:1:2:3:4:5:6]:4711", 1, "2001:db8:1:2::/64"],
  ["192.0.2.1", "nonsense", 1, "192.0.2.1"],
])("a call from %s for %s through %i proxies comes from %s", (peer, forwardedFor, hops, client) => {
  expect(clientAddress(peer, forwardedFor, hops)).toBe(client);
});

it("gzips a stream so that each chunk can be read as it arrives", () => {
  const property = fc.property(
    fc.array(fc.string({ unit: "grapheme", minLength: 1 })),
    (chunks) => {
      const sent: Uint8Array[] = [];
      const sink = gzipEachChunk((bytes) => sent.push(bytes));
      chunks.forEach(sink.write);
      const soFar = gunzipSync(Buffer.concat(sent), { finishFlush: constants.Z_SYNC_FLUSH });
      sink.end();
      expect([soFar, gunzipSync(Buffer.concat(sent))].map(String)).toEqual([
        chunks.join(""),
        chunks.join(""),
      ]);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 30 });
});

it("purges expired rate limits and long-spent jobs, and nothing else", async () => {
  await api.db.insert(rateLimits).values([
    { key: "past", expire: 1 },
    { key: "future", expire: Date.now() + 600_000 },
  ]);
  await purgeRateLimits.run(api.services, {});
  expect(await api.db.select().from(rateLimits)).toMatchObject([{ key: "future" }]);

  await api.db.execute(`
    select graphile_worker.add_job('chore', job_key := 'of-' || n, max_attempts := n) from generate_series(1, 2) n;
    select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at := now() - interval '8 days', attempts := 1)`);
  await purgeSpentJobs.run(api.services, {});
  expect((await api.db.execute(sql`select key from graphile_worker.jobs`)).rows).toEqual([
    { key: "of-2" },
  ]);
});

it.each([
  "DATABASE_URL",
  "PUBLIC_URL",
  "APP_SECRET",
  "SMTP_URL",
  "MAIL_FROM",
  "CONTACT_EMAIL",
  "MODEL_URL",
  "MODEL_NAME",
])("names %s when it is missing", (name) => {
  expect(() => readSettings({ [name]: "" })).toThrow(`${name} (missing)`);
});
