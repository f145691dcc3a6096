import { providerTurns } from "@sustento/db";
import { studyTypeSchema, type Filters, type Origin } from "@sustento/shared";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { connectLiterature } from "../../src/literature/connect";
import { createPubMed } from "../../src/literature/pubmed/source";
import { sharedTurns } from "../../src/literature/pubmed/turns";
import { waitingLine } from "../../src/literature/pubmed/waiting-line";
import { MAX_REPLY_BYTES } from "../../src/literature/request";
import { plainWords } from "../../src/literature/search-terms";
import { startTestApi } from "../support/api";
import { testSettings } from "../support/settings";
import { articleSet, europePmcReply, hitList } from "./replies";
import { startScriptedDatabases } from "./scripted-databases";

const { script, asked, environment } = await startScriptedDatabases();
const { services, db } = await startTestApi({ ...environment, NCBI_API_KEY: "our-key" });
const literature = connectLiterature({ ...services, clock: { now: () => new Date("2026-06-01") } });
const NEVER = new AbortController().signal;

async function search(
  origin: Origin,
  concepts = [["dengue"]],
  filters: Filters = {},
  signal = NEVER,
) {
  const records = await literature[origin].search({ concepts, filters }, signal);
  return records.map(({ paper }) => paper.pmid);
}

beforeEach(async () => void (await db.delete(providerTurns)));

describe("queries", () => {
  const concepts = [["Type 2 diabetes", 'T2DM"[ti] OR x*'], ["hasabstract NOT (SRC:metformin)"]];
  const filters: Filters = {
    lastYears: 5,
    studyTypes: ["randomized_trial"],
    region: "peru",
    openAccess: true,
  };

  it("writes PubMed's syntax, and keeps its order of relevance", async () => {
    script.esearch = () => hitList(["3", "1", "2"]);
    expect(await search("pubmed", concepts, filters)).toEqual(["3", "1", "2"]);
    expect(asked.esearch[0]).toMatchObject({ sort: "relevance", retmax: "10", api_key: "our-key" });
    expect(asked.esearch[0].term).toBe(
      "((type 2 diabetes) OR (t2dm ti x)) AND ((src metformin)) AND hasabstract AND 2021:3000[dp]" +
        ' AND ("randomized controlled trial"[pt]) AND ("Peru"[mh] OR "Peru"[tiab] OR "Peruvian"[tiab])' +
        ' AND "free full text"[sb] NOT (hasretractionin OR "retracted publication"[pt]' +
        ' OR "retraction notice"[pt] OR "expression of concern"[pt] OR "published erratum"[pt])',
    );
  });

  it("writes Europe PMC's syntax", async () => {
    await search("europepmc", [concepts[0]], filters);
    expect(asked.search[0]).toMatchObject({ resultType: "core", pageSize: "10" });
    expect(asked.search[0].query).toContain(
      'TITLE_ABS:(("type 2" AND "diabetes") OR "t2dm ti x") AND HAS_ABSTRACT:y' +
        ' AND PUB_YEAR:[2021 TO 3000] AND (PUB_TYPE:"randomized controlled trial")' +
        ' AND TITLE_ABS:("Peru" OR "Peruvian") AND (OPEN_ACCESS:y OR HAS_FREE_FULLTEXT:y)' +
        ' AND NOT SRC:PAT AND NOT PUB_TYPE:"retracted publication"',
    );
  });

  it("shortens a long Europe PMC query by synonyms, never by a concept or a filter", async () => {
    const many = ["aaa", "bbb"].map((stem) => Array.from({ length: 90 }, (_, at) => stem + at));
    await search("europepmc", many, {
      region: "latin_america",
      studyTypes: studyTypeSchema.options,
    });
    expect(asked.search[0].query.length).toBeLessThanOrEqual(1500);
    expect(asked.search[0].query).toMatch(/"aaa0".*"bbb0".*"case reports".*"Venezuela"/);
  });

  it("lets no syntax through from a term", () => {
    const syntax = fc.constantFrom(" AND ", " or ", " NOT ", "[pt]", " -", '"');
    fc.assert(
      fc.property(fc.array(fc.oneof(syntax, fc.string())), (pieces) => {
        const words = plainWords(pieces.join("")).join(" ");
        expect(words).not.toMatch(/[^a-z\d .'-]|(^| )([-.']|(and|or|not)( |$))/);
      }),
      { seed: 4, numRuns: 500 },
    );
  });

  it("asks nothing when no term has a word", async () => {
    expect([await search("pubmed", [["*"]]), await search("europepmc", [["?"]])]).toEqual([[], []]);
    expect(Object.values(asked).flat()).toEqual([]);
  });
});

describe("words that PubMed drops", () => {
  beforeEach(() => {
    script.esearch = ({ term }) =>
      term.includes("zzumab")
        ? hitList(["1"], { errorlist: { phrasesnotfound: ["zzumab"] } })
        : hitList(["2"]);
  });

  it.each([
    ["a whole concept", [["zzumab", "zzumab therapy"], ["dengue"]], []],
    ["one synonym", [["zzumab", "aspirin"]], ["1"]],
    ["part of a synonym", [["zzumab therapy", "aspirin"]], ["2"]],
  ])("%s", async (_name, concepts, pmids) => {
    expect(await search("pubmed", concepts)).toEqual(pmids);
  });

  it("a concept that is a stop word", async () => {
    script.esearch = () => hitList(["1"], { warninglist: { phrasesignored: ["all"] } });
    expect(await search("pubmed", [["ALL"], ["children"]])).toEqual([]);
    expect(asked.efetch).toEqual([]);
  });
});

describe("failures", () => {
  it.each([
    ["pubmed", "esearch", hitList([], { ERROR: "Search Backend failed" })],
    ["pubmed", "esearch", '{"error":"API rate limit exceeded","api-key":"our-key"}'],
    ["pubmed", "efetch", "<eFetchResult><ERROR>dengue</ERROR></eFetchResult>"],
    ["pubmed", "efetch", articleSet()],
    ["europepmc", "search", '{"errCode":404,"errMsg":"dengue"}'],
    ["europepmc", "search", "<html>dengue</html>"],
  ] as const)("%s fails, quoting nothing, when %s says %s", async (origin, call, body) => {
    script[call] = () => body;
    const error = await search(origin).catch((reason) => reason);
    expect(error.code).toBe("bad_reply");
    expect(`${error.stack} ${error.cause}`).not.toMatch(/dengue|our-key/);
  });

  it.each([
    [503, 2],
    [400, 1],
    [302, 1],
  ])("HTTP %i is tried %i times", async (status, tries) => {
    script.search = (_fields, response) =>
      void response.writeHead(status, { Location: "/search" }).end();
    await expect(search("europepmc")).rejects.toMatchObject({ code: `http_${status}` });
    expect(asked.search).toHaveLength(tries);
  });

  it("gets past a passing fault", async () => {
    script.search = () =>
      asked.search.length === 1 ? '{"version":"6.9"}' : europePmcReply({ pmid: "8" });
    expect(await search("europepmc")).toEqual(["8"]);
  });

  it("refuses a reply past the size limit", async () => {
    script.search = () => europePmcReply({ title: "a".repeat(MAX_REPLY_BYTES) });
    await expect(search("europepmc")).rejects.toMatchObject({ code: "too_large" });
  });

  it.each([
    ["pubmed", "esearch"],
    ["pubmed", "efetch"],
    ["europepmc", "search"],
  ] as const)("an abort hangs up on %s's %s", async (origin, call) => {
    const controller = new AbortController();
    const hungUp = vi.fn();
    script[call] = (_fields, response) =>
      void response.on("close", hungUp).write("{", () => controller.abort());
    await expect(search(origin, undefined, {}, controller.signal)).rejects.toThrow(/abort/);
    await vi.waitFor(() => expect(hungUp).toHaveBeenCalledOnce(), 10_000);
  });
});

describe("joined fetches", () => {
  it("serves waiting questions with one request, though one of them leaves", async () => {
    let giveTurn = () => {};
    const turn = new Promise<void>((resolve) => (giveTurn = resolve));
    const pubmed = createPubMed(services, async (purpose) =>
      purpose === "fetch" ? turn : undefined,
    );
    const leaver = new AbortController();
    const find = (value: string, signal = NEVER) =>
      pubmed
        .find([{ kind: "pmid", value }], signal)
        .then((records) => records.map(({ paper }) => paper.pmid));

    const [left, ...stayed] = [find("1", leaver.signal), find("2"), find("3")];
    await new Promise(setImmediate);
    leaver.abort();
    await expect(left).rejects.toThrow(/abort/);
    giveTurn();

    expect(await Promise.all(stayed)).toEqual([["2"], ["3"]]);
    expect(await find("4")).toEqual(["4"]);
    expect(asked.efetch.map(({ id }) => id)).toEqual(["1,2,3", "4"]);
  });
});

describe("turns shared between processes", () => {
  const aProcess = (environment = {}) => sharedTurns({ db, settings: testSettings(environment) });
  const booked = async () => (await db.select().from(providerTurns))[0].starts.map(Number);
  const bookAhead = (count: number, ahead = "1 minute") =>
    db.insert(providerTurns).values({
      provider: "ncbi",
      starts: sql`array_fill(now() + ${ahead}::interval, array[${count}::int])`,
    });

  it("holds the fourth request until over a second after the first", async () => {
    await Promise.all([1, 2, 3].map(() => aProcess()("search", NEVER)));
    const [, , first] = await booked();
    await aProcess()("fetch", NEVER);
    expect((await booked())[0] - first).toBeGreaterThan(1000);
  });

  it.each([
    [3, {}],
    [10, { NCBI_API_KEY: "our-key" }],
  ])(
    "lets request %i through at once, and refuses a long wait without booking it",
    async (limit, environment) => {
      await bookAhead(limit - 1);
      await aProcess(environment)("search", NEVER);
      const before = await booked();
      await expect(aProcess(environment)("search", NEVER)).rejects.toMatchObject({ code: "busy" });
      expect(await booked()).toEqual(before);
    },
  );

  it("books again when the process stalled through its turn", async () => {
    const takeTurn = aProcess({ NCBI_REQUESTS_PER_SECOND: "1" });
    await takeTurn("search", NEVER);
    const [first] = await booked();
    const waiting = takeTurn("search", NEVER);
    await vi.waitFor(async () => expect(await booked()).not.toEqual([first]), 10_000);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 1400);
    await waiting;
    expect((await booked())[0] - first).toBeGreaterThanOrEqual(1400);
  });

  it("lets a first search wait where a broadened one gives way", async () => {
    const purposes: string[] = [];
    const pubmed = createPubMed(services, async (purpose) => void purposes.push(purpose));
    script.esearch = () => hitList(["1"]);
    await pubmed.search({ concepts: [["dengue"]], filters: {}, givesWay: true }, NEVER);
    expect(purposes).toEqual(["broadening", "fetch"]);

    const takeTurn = aProcess({ NCBI_REQUESTS_PER_SECOND: "100" });
    await bookAhead(100, "390 ms");
    await expect(takeTurn("broadening", NEVER)).rejects.toMatchObject({ code: "busy" });
    await takeTurn("search", NEVER);
  });

  it("passes on a leaver's turn, and charges a void one to the last search in line", async () => {
    const waitInLine = waitingLine();
    const leaver = new AbortController();
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const outcomes = [
      waitInLine({ waitMs: 10 }, leaver.signal),
      waitInLine({ waitMs: 60_000 }, NEVER),
    ];
    leaver.abort();
    vi.advanceTimersByTime(10);
    outcomes.push(
      ...[-200, 10, 20].map((waitMs) => waitInLine({ waitMs, isShared: waitMs === 20 }, NEVER)),
    );
    vi.advanceTimersByTime(20);
    expect(await Promise.all(outcomes)).toEqual([false, true, true, false, true]);
  });

  it("keeps background work out while a question is using the window", async () => {
    await bookAhead(1);
    await expect(aProcess()("background", AbortSignal.timeout(200))).rejects.toThrow(/abort/);
    expect(await booked()).toHaveLength(1);
  });
});
