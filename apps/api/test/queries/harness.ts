import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { charges, quotaPeriods } from "@sustento/db";
import { aPaper } from "@sustento/shared/testing";
import { eq } from "drizzle-orm";
import { EventSourceParserStream } from "eventsource-parser/stream";
import { beforeEach, vi } from "vitest";
import { draftAnswer } from "../../src/answering/draft-answer";
import { findSources, type Findings } from "../../src/answering/find-sources";
import { currentPeriod, readAllowance } from "../../src/quota/allowance";
import type { Environment } from "../../src/settings";
import { startTestApi } from "../support/api";

// These tests are about a query's life, so they script its search and its draft.
vi.mock("../../src/answering/find-sources", () => ({ findSources: vi.fn() }));
vi.mock("../../src/answering/draft-answer", () => ({ draftAnswer: vi.fn() }));

export const search = vi.mocked(findSources);
export const draft = vi.mocked(draftAnswer);

export const QUESTION = "¿La ejemplina reduce la mortalidad cardiovascular?";

export function findings(overrides: Partial<Findings> = {}): Findings {
  return {
    papers: [aPaper(), aPaper()],
    searchTerms: [["examplin"]],
    restatement: null,
    unavailableOrigins: [],
    ...overrides,
  };
}

export function kept(text: string) {
  return { kept: { text, citations: [{ number: 1, passage: null }] } };
}

/** A point where a scripted search or draft waits until the test opens it, or it is aborted. */
export function gate() {
  let open: () => void;
  let reach: (signal: AbortSignal) => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  const reached = new Promise<AbortSignal>((resolve) => (reach = resolve));
  const aborted = reached.then(async (signal) => {
    if (!signal.aborted) await once(signal, "abort");
  });
  async function pass(signal: AbortSignal) {
    reach(signal);
    await Promise.race([opened, aborted]);
    signal.throwIfAborted();
  }
  return { open, reached, aborted, pass };
}

export function holdSearch() {
  const held = gate();
  search.mockImplementationOnce((_services, _inquiry, signal) =>
    held.pass(signal).then(() => findings()),
  );
  return held;
}

/** The draft waits after its first sentence. */
export function holdDraft() {
  const held = gate();
  draft.mockImplementationOnce(async function* (_services, _brief, signal) {
    yield kept("Primera [1].");
    await held.pass(signal);
    yield kept("Segunda [1].");
  });
  return held;
}

export async function startQueryApi(environment: Environment = {}) {
  const api = await startTestApi({ ANSWER_CONCURRENCY: "8", ...environment });

  beforeEach(() => {
    search.mockReset().mockImplementation(async () => findings());
    draft.mockReset().mockImplementation(async function* () {
      yield kept("Primera [1].");
      yield { dropped: "figures" };
      yield kept("Segunda [1].");
    });
  });

  async function newAsker(email?: string) {
    const user = await api.signIn(email);
    const submit = (body = {}) =>
      user.post("/queries", { id: randomUUID(), question: QUESTION, thesisMode: false, ...body });

    async function openStream(id: string, lastEventId?: number) {
      const response = await api.app.request(`/queries/${id}`, {
        headers: {
          ...user.headers,
          Accept: "text/event-stream",
          ...(lastEventId && { "Last-Event-ID": String(lastEventId) }),
        },
      });
      const reader = response.body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream())
        .getReader();
      /** Reads up to the first event of that name, or to the end of the stream. */
      async function readUntil(name?: string) {
        const events = [];
        for (let next = await reader.read(); !next.done; next = await reader.read()) {
          const { id, event, data } = next.value;
          events.push({ id: Number(id), event, data: JSON.parse(data) });
          if (event === name) break;
        }
        return events;
      }
      return { readUntil, close: () => reader.cancel() };
    }

    const events = async (id: string, lastEventId?: number) =>
      (await openStream(id, lastEventId)).readUntil();

    async function ended(id: string) {
      await events(id);
      return (await user.get(`/queries/${id}`)).body;
    }

    return {
      ...user,
      submit,
      start: async (body = {}) => (await submit(body)).body.id as string,
      openStream,
      events,
      ended,
      ask: async (body = {}) => ended((await submit(body)).body.id),
      quota: async () => (await readAllowance(api.db, user.id)).quota,
      charges: () => api.db.select().from(charges).where(eq(charges.userId, user.id)),
      setUsed: (used: number) =>
        api.db.insert(quotaPeriods).values({ userId: user.id, periodStart: currentPeriod, used }),
    };
  }

  return { ...api, newAsker };
}
