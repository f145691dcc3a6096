import { afterEach, describe, expect, it, vi } from "vitest";
import { about, aRecord, find, someRecords, startFinding } from "./finder";

describe("broadening", () => {
  const question = "¿La ivermectina reduce la mortalidad en niños con dengue?";

  it("is not needed when the first search gives eight", async () => {
    const { papers, searches } = await find({
      pubmed: someRecords(5),
      europepmc: someRecords(5, "europepmc"),
    });
    expect([papers.length, searches.pubmed.length, searches.europepmc.length]).toEqual([8, 1, 1]);
  });

  it("takes three rounds at most, and keeps the filters in all", async () => {
    const filters = { lastYears: 5, region: "peru" } as const;
    const { papers, searches } = await find({ question, filters });
    expect(papers).toEqual([]);
    expect(searches.pubmed.map((search) => search.filters)).toEqual([filters, filters, filters]);
    expect(searches.europepmc).toEqual(searches.pubmed);
  });

  it("keeps only papers on both the drug and the disease", async () => {
    const wanted = ["ivermectin for dengue", "dengue viremia after ivermectin"];
    const others = ["ivermectin in children with scabies", "mortality of dengue in children"];
    const replyOf = (titles: string[]) => (round: number) =>
      round < 2 ? [] : titles.map((title) => about(title));
    expect((await find({ question, pubmed: replyOf([...others, ...wanted]) })).titles).toEqual(
      wanted,
    );
    expect((await find({ question, pubmed: replyOf(others) })).titles).toEqual([]);
  });

  it.each([0, 1])("keeps what search %i matched by wording that only PubMed knows", async (at) => {
    const titles = ["avermectins against flaviviruses", "Stromectol for breakbone fever"];
    const pubmed = (round: number) => (round === at ? titles.map((title) => about(title)) : []);
    expect((await find({ question, pubmed })).titles).toEqual(titles);
  });

  it("joins the only paper on the question with the closest other one", async () => {
    const only = about("ivermectin for dengue");
    const rest = [
      about("gout"),
      about("ivermectin for lice"),
      about("dengue mortality in children"),
    ];
    const { titles } = await find({ question, pubmed: (round) => (round < 2 ? [only] : rest) });
    expect(titles).toEqual(["ivermectin for dengue", "dengue mortality in children"]);
    expect((await find({ question, pubmed: [only] })).titles).toEqual([]);
  });

  it("drops a concept that the model made up", async () => {
    const pubmed = (round: number) =>
      round === 0 ? [] : ["gout", "gout flares", "yoga"].map((title) => about(title));
    const plan = { concepts: [["gout"], ["yoga"]] };
    expect((await find({ question: "la gota", plan, pubmed })).titles).toEqual([
      "gout",
      "gout flares",
    ]);
  });

  it("seeks a compound outcome by its plain name too", async () => {
    const { searches } = await find({});
    expect(searches.pubmed[0]!.concepts[1]).toEqual(
      expect.arrayContaining(["cardiovascular mortality", "mortality"]),
    );
  });

  it("seeks a drug class by its members too", async () => {
    const { searches, searchTerms } = await find({ question: "ISRS en EPOC" });
    expect(searches.pubmed[0]!.concepts[0]).toContain("sertraline");
    expect(searchTerms[0]).not.toContain("sertraline");
  });
});

describe("outages", () => {
  afterEach(() => void vi.useRealTimers());

  it("goes on without a database that is down, names it and does not ask it again", async () => {
    for (const count of [3, 0]) {
      const found = await find({ pubmed: "down", europepmc: someRecords(count, "europepmc") });
      expect([found.papers.length, found.searches.pubmed.length]).toEqual([count, 1]);
      expect(found.unavailableOrigins).toEqual(["pubmed"]);
    }
  });

  it("fails when both are down, or go down before anything is found", async () => {
    for (const reply of [
      "down" as const,
      (round: number) => (round === 0 ? [] : ("down" as const)),
    ]) {
      await expect(find({ pubmed: reply, europepmc: reply })).rejects.toMatchObject({
        code: "search_unavailable",
      });
    }
  });

  it("keeps what it found when both go down while broadening", async () => {
    const reply = (round: number) => (round === 0 ? someRecords(2) : "down");
    const { papers, unavailableOrigins } = await find({ pubmed: reply, europepmc: reply });
    expect([papers.length, unavailableOrigins]).toEqual([4, []]);
  });

  it("lets a broadened search give way only while the other database stands in", async () => {
    const both = await find({
      pubmed: (round) => (round === 0 ? [] : "down"),
      europepmc: (round) => (round === 0 ? someRecords(2, "europepmc") : []),
    });
    expect(both.searches.pubmed.map(({ givesWay }) => givesWay)).toEqual([false, true]);
    expect([both.papers.length, both.unavailableOrigins]).toEqual([2, ["pubmed"]]);

    const alone = await find({ pubmed: someRecords(2), europepmc: "down" });
    expect(alone.searches.pubmed[1]).toMatchObject({ givesWay: false });
  });

  it("outlasts a silent model and a silent database within the time limit", async () => {
    vi.useFakeTimers();
    const { findings } = startFinding({
      plan: "silent",
      pubmed: someRecords(3),
      europepmc: "silent",
    });
    await vi.advanceTimersByTimeAsync(12_000);
    expect(await findings).toMatchObject({
      papers: { length: 3 },
      unavailableOrigins: ["europepmc"],
    });
  });

  it.each([{ plan: "silent" }, { pubmed: "silent", europepmc: "silent" }] as const)(
    "stops with the caller's reason when aborted: %j",
    async (scene) => {
      const signal = AbortSignal.timeout(20);
      await expect(find({ ...scene, signal })).rejects.toMatchObject({ name: "TimeoutError" });
    },
  );
});

describe("ranking", () => {
  it("leaves out what cannot be cited, even if only one database says so", async () => {
    const sound = someRecords(2);
    const flaggedElsewhere = aRecord();
    const { papers } = await find({
      pubmed: [
        flaggedElsewhere,
        aRecord({ abstract: null }),
        aRecord({}, { notice: "erratum" }),
        ...sound,
      ],
      europepmc: [
        aRecord({ ...flaggedElsewhere.paper, retracted: true }),
        aRecord({}, { kind: "patent" }),
      ],
    });
    expect(papers).toEqual(sound.map((record) => record.paper));
  });

  it("merges by PMID, DOI and title, keeping the published record with what both know", async () => {
    const pubmed = [
      aRecord({ pmid: "1" }),
      aRecord({ doi: "10.1/AB" }),
      aRecord({ title: "Same title." }),
    ];
    const { papers } = await find({
      pubmed,
      europepmc: [
        aRecord({
          origin: "europepmc",
          title: "SAME TITLE",
          preprint: true,
          year: 2026,
          openAccess: true,
        }),
        aRecord({ origin: "europepmc", doi: "10.1/ab", expressionOfConcern: true }),
        aRecord({ origin: "europepmc", pmid: "1", pmcid: "PMC1", openAccess: true }),
      ],
    });
    expect(new Set(papers)).toEqual(
      new Set([
        { ...pubmed[0]!.paper, pmcid: "PMC1", openAccess: true },
        { ...pubmed[1]!.paper, expressionOfConcern: true },
        pubmed[2]!.paper,
      ]),
    );
  });

  it("puts relevance first, and stronger evidence first among equals", async () => {
    const { titles } = await find({
      pubmed: [
        about("gout", { studyType: "guideline" }),
        about("metformin and cardiovascular death: a case", { studyType: "case_report" }),
        about("metformin and cardiovascular death in rats", { animalStudy: true }),
        about("metformin and cardiovascular death, pooled", { studyType: "meta_analysis" }),
      ],
    });
    expect(titles.map((title) => title.split(" ").at(-1))).toEqual([
      "pooled",
      "case",
      "rats",
      "gout",
    ]);
  });
});
