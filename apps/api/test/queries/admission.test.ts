import { randomUUID } from "node:crypto";
import { charges, entitlements, queries, quotaPeriods, users } from "@sustento/db";
import { eq, sql } from "drizzle-orm";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { sweepAbandonedQueries } from "../../src/queries/abandoned";
import {
  publishSentence,
  publishSources,
  recordHeartbeat,
  startQuery,
} from "../../src/queries/progress";
import { NoLongerRunning } from "../../src/queries/running";
import { settleQuery, type Ending } from "../../src/queries/settle";
import { readAllowance } from "../../src/quota/allowance";
import { aSubscription } from "../support/a-subscription";
import { findings, kept, QUESTION, startQueryApi } from "./harness";

// No worker runs here: each query waits in the queue until the test ends it.
const api = await startQueryApi({ ANSWER_QUEUE_LIMIT: "3" });
beforeEach(async () => void (await api.db.delete(users)));

const ANSWERED: Ending = { status: "answered", droppedSentences: 0 };
const EMPTY: Ending = { status: "no_sources", droppedSentences: 0 };
const FAILED: Ending = { status: "failed", failure: "model_unavailable" };

const end = (user: { id: string }, id: string, ending: Ending) =>
  settleQuery(api.services, { id, userId: user.id }, ending);
const atOnce = <T>(times: number, act: () => Promise<T>) =>
  Promise.all(Array.from({ length: times }, act));

describe("submitting", () => {
  it("ten times at once makes one query, one charge and one job", async () => {
    const user = await api.newAsker();
    const id = randomUUID();
    const replies = await atOnce(10, () =>
      user.submit({ id, filters: { region: "peru", lastYears: 5 } }),
    );
    expect(replies.map(({ body }) => body.id)).toEqual(Array(10).fill(id));
    expect((await user.quota()).used).toBe(1);
    const jobs = await api.db.execute(sql`select from graphile_worker.jobs where key = ${id}`);
    expect(jobs.rowCount).toBe(1);
  });

  it("again returns the query even at zero quota, unless its body changed", async () => {
    const user = await api.newAsker();
    await user.setUsed(9);
    const id = await user.start();
    await end(user, id, ANSWERED);
    const repeat = await user.submit({ id: id.toUpperCase(), question: ` ${QUESTION}\n` });
    expect(repeat.body).toMatchObject({ id, status: "answered" });
    for (const change of [
      { question: "¿Otra?" },
      { thesisMode: true },
      { filters: { lastYears: 5 } },
    ])
      expect(await user.submit({ id, ...change })).toMatchObject({
        status: 422,
        body: { error: { code: "query_changed" } },
      });
    expect(await user.submit()).toMatchObject({
      status: 402,
      body: { error: { code: "quota_exhausted" } },
    });
  });

  it("ten different questions at once runs one, and names it to the rest", async () => {
    const user = await api.newAsker();
    const [winner, ...rest] = (await atOnce(10, () => user.submit())).sort(
      (a, b) => a.status - b.status,
    );
    for (const reply of rest)
      expect(reply).toMatchObject({
        status: 409,
        body: { error: { code: "query_running", runningId: winner.body.id } },
      });
    expect((await user.quota()).used).toBe(1);
  });

  it("gives an id to one user, and shows the other nothing of it", async () => {
    const id = randomUUID();
    const rivals = [await api.newAsker(), await api.newAsker()];
    const statuses = (await Promise.all(rivals.map((user) => user.submit({ id })))).map(
      ({ status }) => status,
    );
    expect(statuses.toSorted()).toEqual([200, 404]);
    const other = rivals[statuses.indexOf(404)];
    const path = `/queries/${id}`;
    const attempts = [
      other.submit({ id }),
      other.get(path),
      api.app.request(path, { headers: { ...other.headers, Accept: "text/event-stream" } }),
      other.delete(path),
      other.post(`${path}/report`, { reason: "other" }),
    ];
    for (const attempt of attempts) expect((await attempt).status).toBe(404);
    expect((await other.quota()).used).toBe(0);
    expect((await rivals[statuses.indexOf(200)].get(path)).body.status).toBe("searching");
  });

  it("never brings a deleted query back, nor refunds it", async () => {
    const user = await api.newAsker();
    const id = await user.start();
    await end(user, id, ANSWERED);
    for (const { status } of await atOnce(2, () => user.delete(`/queries/${id}`)))
      expect(status).toBe(204);
    expect((await user.submit({ id })).status).toBe(404);
    expect((await user.get(`/queries/${id}`)).status).toBe(404);
    expect((await user.quota()).used).toBe(1);
    expect(await user.charges()).toMatchObject([{ queryId: id, state: "charged" }]);
  });

  it("names the cause of a bad question", async () => {
    const user = await api.newAsker();
    expect((await user.submit({ question: " é\u200B " })).body.error.message).toContain(
      "al menos 3",
    );
    expect((await user.submit({ question: "é".repeat(1001) })).body.error.message).toContain(
      "1000",
    );
    expect((await user.submit({ question: "e\u0301".repeat(1000) })).status).toBe(200);
  });

  it("to a saturated process is refused, uncharged, but neither a burst nor a repeat is", async () => {
    const [early, late] = await atOnce(2, () => api.newAsker());
    onTestFinished(() => void vi.restoreAllMocks());
    vi.spyOn(api.db.$client, "waitingCount", "get").mockReturnValue(1000);
    const now = vi.spyOn(api.services.clock, "now").mockReturnValue(new Date());
    const { status, body } = await early.submit();
    expect(status).toBe(200);

    let time = Date.now();
    now.mockImplementation(() => new Date((time += 1000)));
    expect((await late.submit()).status).toBe(503);
    expect(await late.charges()).toEqual([]);
    expect((await early.submit({ id: body.id })).status).toBe(200);
  });

  it("past the queue's limit is refused, uncharged, until there is room", async () => {
    const [late, ...early] = await atOnce(4, () => api.newAsker());
    const ids = await Promise.all(early.map((user) => user.start()));
    const refusal = await late.submit();
    expect([refusal.status, refusal.headers.get("Retry-After")]).toEqual([503, "10"]);
    expect(await late.charges()).toEqual([]);
    await early[0].delete(`/queries/${ids[0]}`);
    expect((await late.submit()).status).toBe(200);
  });
});

describe("an abandoned query", () => {
  async function age(id: string, seconds: number, { taken }: { taken: boolean }) {
    const then = sql`now() - ${seconds} * interval '1 s'`;
    await api.db
      .update(queries)
      .set({ createdAt: then, heartbeatAt: then })
      .where(eq(queries.id, id));
    if (taken) await api.db.execute(sql`select graphile_worker.remove_job(${id})`);
  }

  it("may wait in the queue for the search's 20 s and no longer", async () => {
    const user = await api.newAsker();
    const id = await user.start();
    await age(id, 11, { taken: false });
    expect((await user.get(`/queries/${id}`)).body.status).toBe("searching");
    await age(id, 21, { taken: false });
    expect((await user.get(`/queries/${id}`)).body.failure).toBe("search_timeout");
  });

  it("gives its lock and its last query to the next submit", async () => {
    const user = await api.newAsker();
    await user.setUsed(9);
    await age(await user.start(), 11, { taken: true });
    expect((await user.submit()).status).toBe(200);
    expect((await user.quota()).used).toBe(10);
  });

  it("takes no more writes from its worker once it is released", async () => {
    const user = await api.newAsker();
    const id = await user.start();
    await age(id, 11, { taken: true });
    const released = (await user.get(`/queries/${id}`)).body;
    const { papers, ...notes } = findings();

    expect(await startQuery(api.db, id)).toBeUndefined();
    expect(await recordHeartbeat(api.db, id)).toBe(false);
    await expect(publishSources(api.db, id, papers, notes)).rejects.toThrow(NoLongerRunning);
    await expect(publishSentence(api.db, id, kept("Tarde [1].").kept)).rejects.toThrow(
      NoLongerRunning,
    );
    await end(user, id, ANSWERED);
    expect((await user.get(`/queries/${id}`)).body).toEqual(released);
  });

  it("is released by the sweep, which ends its open stream", async () => {
    const user = await api.newAsker();
    const id = await user.start();
    const stream = await user.openStream(id);
    await age(id, 11, { taken: true });
    await sweepAbandonedQueries(api.services, AbortSignal.timeout(1));
    expect((await stream.readUntil()).at(-1).data).toMatchObject({ failure: "interrupted" });
    expect((await user.quota()).used).toBe(0);
  });
});

describe("the quota", () => {
  it("is settled once, however many endings race", async () => {
    const user = await api.newAsker();
    await user.setUsed(5);
    const id = await user.start();
    await Promise.all([FAILED, EMPTY, FAILED].map((ending) => end(user, id, ending)));
    await end(user, id, ANSWERED);
    expect((await user.quota()).used).toBe(5);
  });

  it.each([
    ["2027-02-01T04:59:59Z", 7, "2027-02-01T05:00:00.000Z"],
    ["2027-02-01T05:00:00Z", 0, "2027-03-01T05:00:00.000Z"],
  ])("follows Lima's months: at %s, %i are used", async (instant, used, resetsAt) => {
    const user = await api.newAsker();
    await api.db
      .insert(quotaPeriods)
      .values({ userId: user.id, periodStart: "2027-01-01", used: 7 });
    const { quota } = await api.db.transaction(async (tx) => {
      await tx.execute(`
        create schema if not exists stopped_clock;
        create or replace function stopped_clock.now() returns timestamptz
          language sql as $$ select timestamptz '${instant}' $$;
        set local search_path = stopped_clock, pg_catalog, public`);
      return readAllowance(tx, user.id);
    });
    expect(quota).toMatchObject({ used, resetsAt });
  });

  it("refunds the month in which the query was submitted", async () => {
    const user = await api.newAsker();
    const id = await user.start();
    for (const table of [charges, quotaPeriods])
      await api.db.update(table).set({ periodStart: "2020-01-01" });
    await user.setUsed(4);
    await end(user, id, FAILED);
    const periods = await api.db.select().from(quotaPeriods).orderBy(quotaPeriods.periodStart);
    expect(periods.map(({ used }) => used)).toEqual([0, 4]);
  });

  it("changes with the plan at once, keeps what was used, and lets a running query finish", async () => {
    const user = await api.newAsker();
    await user.setUsed(10);
    await api.db.insert(entitlements).values(aSubscription(user.id));
    expect(await user.quota()).toMatchObject({ remaining: 290, total: 300 });
    const id = await user.start();
    await api.db.delete(entitlements);
    await end(user, id, ANSWERED);
    expect(await user.quota()).toMatchObject({ used: 11, remaining: 0, total: 10 });
    expect(await (await api.newAsker("ana@ejemplo.edu.pe")).quota()).toMatchObject({ total: 40 });
  });

  it("throttles after 20 empty or cancelled queries in an hour, never for our failures", async () => {
    const user = await api.newAsker();
    const earlier = { userId: user.id, periodStart: "2020-01-01", state: "empty" as const };
    await api.db
      .insert(charges)
      .values(Array.from({ length: 18 }, () => ({ ...earlier, queryId: randomUUID() })));
    const oneDatabaseDown: Ending = {
      status: "no_sources",
      searchTerms: [],
      restatement: null,
      unavailableOrigins: ["pubmed"],
    };
    for (const ending of [FAILED, oneDatabaseDown, EMPTY])
      await end(user, await user.start(), ending);
    expect((await user.delete(`/queries/${await user.start()}`)).status).toBe(204);

    const refusal = await user.submit();
    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers.get("Retry-After"))).toBeGreaterThan(3500);
    await api.db.update(charges).set({ createdAt: sql`now() - interval '61 minutes'` });
    expect((await user.submit()).status).toBe(200);
  });
});
