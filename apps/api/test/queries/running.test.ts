import { randomUUID } from "node:crypto";
import { queries, users } from "@sustento/db";
import { applyQueryEvent, queryEventSchema } from "@sustento/shared";
import { eq, sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { AnswerFailure } from "../../src/answering/answer-failure";
import {
  draft,
  findings,
  gate,
  holdDraft,
  holdSearch,
  kept,
  QUESTION,
  search,
  startQueryApi,
} from "./harness";

const api = await startQueryApi();
await api.startJobs();

const outline = (events) => events.map(({ id, event }) => `${id} ${event}`).join(", ");

function limitTime(limits: { SEARCH_TIMEOUT_MS?: number; DRAFT_TIMEOUT_MS?: number }) {
  const before = { ...api.services.settings };
  Object.assign(api.services.settings, limits);
  onTestFinished(() => void Object.assign(api.services.settings, before));
}

describe("the stream", () => {
  it("gives the sources, then each checked sentence, and adds up to the stored query", async () => {
    const user = await api.newAsker();
    const { body: submitted } = await user.submit();
    const events = await user.events(submitted.id);
    expect(outline(events)).toBe("1 status, 2 sources, 3 status, 4 sentence, 5 sentence, 6 done");

    const stored = await user.ended(submitted.id);
    expect(
      events.map((event) => queryEventSchema.parse(event)).reduce(applyQueryEvent, submitted),
    ).toEqual(stored);
    expect(stored).toMatchObject({
      status: "answered",
      countedAgainstQuota: true,
      answerText: "Primera [1]. Segunda [1].",
      droppedSentences: 1,
      sources: [{ number: 1, authors: ["Example A", "Sample BC"] }, { number: 2 }],
    });
    const metrics = await api.services.metrics.registry.metrics();
    expect(metrics).toContain('sustento_dropped_sentences_total{reason="figures"}');
    expect(metrics).toContain('sustento_stage_seconds_count{stage="first_sentence"}');
  });

  it("goes on and counts with nobody reading, and resumes from Last-Event-ID", async () => {
    const user = await api.newAsker();
    const held = holdDraft();
    const id = await user.start();
    const stream = await user.openStream(id);
    await stream.readUntil("sentence");
    await stream.close();
    await vi.waitFor(
      async () => expect((await api.services.metrics.openStreams.get()).values[0].value).toBe(0),
      10_000,
    );
    held.open();
    expect(outline(await user.events(id, 4))).toBe("5 sentence, 6 done");
    expect(await user.events(id, 6)).toEqual([]);
    expect(await user.quota()).toMatchObject({ used: 1, remaining: 9 });
  });

  it("still ends when its wake-up connection is cut", async () => {
    const user = await api.newAsker();
    const held = holdDraft();
    const stream = await user.openStream(await user.start());
    await stream.readUntil("sentence");
    const { rowCount } = await api.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query in ('listen sustento_wakeups', 'select')`);
    expect(rowCount).toBe(1);
    held.open();
    expect(outline(await stream.readUntil())).toBe("5 sentence, 6 done");
  });
});

describe("a query with no answer", () => {
  it("is given back when nothing is found, and names the database that was missing", async () => {
    const user = await api.newAsker();
    search.mockResolvedValue(findings({ papers: [], unavailableOrigins: ["pubmed"] }));
    const events = await user.events(await user.start());
    expect(outline(events)).toBe("1 status, 2 sources, 3 done");
    expect(events[1].data).toMatchObject({ sources: [], unavailableOrigins: ["pubmed"] });
    expect(events[2].data).toMatchObject({ status: "no_sources", countedAgainstQuota: false });
    expect(draft).not.toHaveBeenCalled();
    expect((await user.quota()).used).toBe(0);
  });

  it("keeps its cards and is given back when every sentence is dropped", async () => {
    const user = await api.newAsker();
    draft.mockImplementation(async function* () {
      yield { dropped: "markers" };
    });
    expect(await user.ask()).toMatchObject({
      status: "no_sources",
      answerText: null,
      sources: [{}, {}],
    });
    expect((await user.quota()).used).toBe(0);
  });

  it("withdraws a broken draft, with no gap for any reader", async () => {
    const user = await api.newAsker();
    const held = gate();
    draft.mockImplementation(async function* (_services, _brief, signal) {
      yield kept("Es eficaz [1].");
      await held.pass(signal);
      throw new AnswerFailure("model_unavailable");
    });
    const id = await user.start();
    const stream = await user.openStream(id);
    await stream.readUntil("sentence");
    held.open();
    expect(outline(await stream.readUntil())).toBe("5 done");
    expect(outline(await user.events(id))).toBe("1 status, 2 sources, 3 status, 4 done");
    expect(await user.events(id, 5)).toEqual([]);
    expect(await user.ended(id)).toMatchObject({
      failure: "model_unavailable",
      sentences: [],
      answerText: null,
    });
    expect((await user.quota()).used).toBe(0);
  });

  it.each([
    ["search_timeout", { SEARCH_TIMEOUT_MS: 1500 }, holdSearch],
    ["draft_timeout", { DRAFT_TIMEOUT_MS: 50 }, holdDraft],
  ])("aborts the outside call and fails with %s", async (failure, limits, hold) => {
    const user = await api.newAsker();
    limitTime(limits);
    const held = hold();
    const id = await user.start();
    await held.aborted;
    expect(await user.ended(id)).toMatchObject({ status: "failed", failure });
    expect((await user.quota()).used).toBe(0);
  });

  it("is replaced by its retry, while a paid answer never is", async () => {
    const user = await api.newAsker();
    search.mockRejectedValueOnce(new TypeError("a fault of ours"));
    const failed = await user.ask();
    expect(failed).toMatchObject({ status: "failed", failure: "interrupted" });
    const retry = await user.ask({ retryOf: failed.id });
    const another = await user.ask({ retryOf: retry.id });
    expect((await user.get("/history")).body).toMatchObject({
      queries: [{ id: retry.id }, { id: another.id }],
      deletedIds: [failed.id],
    });
  });

  it("stays failed when a worker that was given up for dead comes back", async () => {
    const user = await api.newAsker();
    const held = holdDraft();
    const id = await user.start();
    await held.reached;
    // The live worker may beat between these two steps.
    await vi.waitFor(async () => {
      await api.db
        .update(queries)
        .set({ heartbeatAt: sql`now() - interval '11 s'` })
        .where(eq(queries.id, id));
      const looks = await Promise.all([1, 2, 3].map(() => user.get(`/queries/${id}`)));
      expect(looks.map(({ body }) => body.failure)).toContain("interrupted");
    }, 10_000);
    held.open();
    await held.aborted;
    expect(await user.ended(id)).toMatchObject({ status: "failed", sentences: [] });
    expect((await user.ask()).status).toBe("answered");
    expect((await user.quota()).used).toBe(1);
  });
});

describe("deleting", () => {
  it.each([
    ["before the first sentence refunds", holdSearch, 0],
    ["after the first sentence does not refund", holdDraft, 1],
  ])("a running query %s it, aborts it and ends its stream", async (_name, hold, used) => {
    const user = await api.newAsker();
    const held = hold();
    const id = await user.start();
    const stream = await user.openStream(id);
    await held.reached;
    expect((await user.delete(`/queries/${id}`)).status).toBe(204);
    await held.aborted;
    expect(outline(await stream.readUntil())).not.toContain("done");
    expect((await user.quota()).used).toBe(used);
    expect((await user.ask()).status).toBe("answered");
  });

  it("the account aborts its running query", async () => {
    const user = await api.newAsker();
    const held = holdSearch();
    await user.start();
    const signal = await held.reached;
    await api.db.delete(users).where(eq(users.id, user.id));
    await held.aborted;
    expect(signal.reason).not.toBeInstanceOf(AnswerFailure);
  });

  it("as the answer finishes charges exactly once", async () => {
    const user = await api.newAsker();
    for (let round = 1; round <= 5; round++) {
      const held = holdDraft();
      const id = await user.start();
      await held.reached;
      setTimeout(held.open, round * 2);
      await Promise.all([
        user.delete(`/queries/${id}`),
        user.delete(`/queries/${id}`),
        held.aborted,
      ]);
      expect((await user.quota()).used).toBe(round);
    }
  });
});

describe("a follow-up", () => {
  it("is planned with the earlier question, drafted from its restatement, and outlives it", async () => {
    const user = await api.newAsker();
    const first = await user.ask();
    const restatement = "¿La ejemplina reduce la mortalidad en gestantes?";
    search.mockResolvedValueOnce(findings({ restatement }));
    const second = await user.ask({ question: "¿y en gestantes?", followUpOf: first.id });
    expect(search.mock.lastCall[1]).toMatchObject({ earlierQuestion: QUESTION });
    expect(draft.mock.lastCall[1]).toMatchObject({ question: restatement });

    await user.ask({ question: "¿y la dosis?", followUpOf: second.id });
    expect(search.mock.lastCall[1]).toMatchObject({ earlierQuestion: restatement });

    await user.delete(`/queries/${first.id}`);
    expect(await user.ended(second.id)).toEqual(second);
    const rows = await api.db.select().from(queries).where(eq(queries.userId, user.id));
    expect(JSON.stringify(rows)).not.toContain(QUESTION);
  });

  it("cannot build on someone else's query", async () => {
    const theirs = await (await api.newAsker()).ask();
    const user = await api.newAsker();
    const refusal = await user.submit({ followUpOf: theirs.id });
    expect(refusal.status).toBe(404);
    expect(refusal.body).toEqual((await user.submit({ followUpOf: randomUUID() })).body);
    expect((await user.quota()).used).toBe(0);
  });
});
