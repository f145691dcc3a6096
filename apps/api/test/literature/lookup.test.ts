import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { connectLiterature } from "../../src/literature/connect";
import { readPasted } from "../../src/literature/lookup/read-pasted";
import { startTestApi } from "../support/api";
import { articleSet, europePmcReply, hitList, linkedTo, pubMedArticle } from "./replies";
import { startScriptedDatabases } from "./scripted-databases";

const { script, asked, environment } = await startScriptedDatabases();
const api = await startTestApi(environment);
api.services.literature = connectLiterature(api.services);

const valuesIn = (text: string) => readPasted(text).ids.map(({ value }) => value);
const SICI = "10.5555/(sici)1097-0258(19980430)17:8<857::aid-sim777>3.0.co;2-#";

describe("pasted text", () => {
  it.each([
    ["PMID: 123", "123"],
    ["pmid123456.", "123456"],
    ["PMID- 123456", "123456"],
    ["PMIDs: 123, 456; 789", "123 456 789"],
    [
      "90000001,90000002; 90000003 y 90000004.\r\n\r\n\u200b90000001",
      "90000001 90000002 90000003 90000004",
    ],
    [
      "1. 90000001\n2) 90000002\n[3] 90000003\n4\t90000004\n• 90000005",
      "90000001 90000002 90000003 90000004 90000005",
    ],
    ["1.90000001\n2)90000002\n-90000003\n4.- 90000004", "90000001 90000002 90000003 90000004"],
    ["pmc123, PMCID: PMC456, PMC 789", "PMC123 PMC456 PMC789"],
    ["DOI:10.5555/ABC.1.", "10.5555/abc.1"],
    ["(doi: 10.5555/S0140-6736(20)30183-5).", "10.5555/s0140-6736(20)30183-5"],
    ["10.5555/a;10.5555/b,10.5555/c;d; 90000001", "10.5555/a 10.5555/b 10.5555/c;d 90000001"],
    ["«10.5555/a» “10.5555/b”", "10.5555/a 10.5555/b"],
    [SICI, SICI],
    [`https://doi.org/${encodeURIComponent(SICI)}`, SICI],
    ["<HTTP://DX.DOI.ORG/10.5555%2FAbc>", "10.5555/abc"],
    ["[enlace](https://doi.org/10.5555/abc).", "10.5555/abc"],
    ["https://pubmed.ncbi.nlm.nih.gov/90000001/?from_term=10.5555/other", "90000001"],
    ["www.ncbi.nlm.nih.gov/pubmed/90000001.", "90000001"],
    ["https://pubmed-ncbi-nlm-nih-gov.proxy.example.edu.pe/90000001/", "90000001"],
    ["https://europepmc.org/article/MED/90000001#abstract", "90000001"],
    ["europepmc.org/articles/pmc123 https://europepmc.org/article/PMC/456", "PMC123 PMC456"],
    ["https://pmc.ncbi.nlm.nih.gov/articles/PMC123/pdf/main.pdf", "PMC123"],
    ["https://journal.example.com/doi/full/10.5555/abc.1?utm_source=x#s2", "10.5555/abc.1"],
    ["https://journal.example.org/articles/10.5555/fmed.2020.01/full", "10.5555/fmed.2020.01"],
    [
      "https://journal.example.org/article/file?id=10.5555/pone.01&type=printable",
      "10.5555/pone.01",
    ],
    [
      "https://www.medrxiv.org/content/10.1101/2020.01.01.000001v2.full.pdf",
      "10.1101/2020.01.01.000001",
    ],
    ["https://academic.oup.com/x/article/doi/10.5555/x/abc1/5800001", "10.5555/x/abc1"],
    ["https://www.nature.com/articles/s00000-020-0000-1", "10.1038/s00000-020-0000-1"],
    [
      "12. Arvelo A. Zinc in 120000 infants. Imagin Med. 2020;43(2):10234-10240. doi: 10.5555/jim.1. Epub 2019 Jun 4. PMID: 90000001; PMCID: PMC123.",
      "10.5555/jim.1 90000001 PMC123",
    ],
  ])("%s", (text, values) => {
    expect(valuesIn(text).join(" ")).toBe(values);
    expect(readPasted(text).unreadable).toEqual([]);
  });

  it.each([
    "Arvelo, A. (2020). Zinc. Imaginary Medicine, 13, 1034567.",
    "2020;43(2):10234-10240.",
    "2020",
    "https://journal.example.com/article/90000001",
    "https://pubmed.ncbi.nlm.nih.gov/?term=2019+dengue",
    "10.5555/",
    "1234567890123",
  ])("finds nothing in %s, and says so", (text) => {
    expect(readPasted(text)).toMatchObject({ ids: [], unreadable: [text] });
  });

  it("names the part of a list that it cannot read", () => {
    expect(readPasted("90000001, https://example.com/a").unreadable).toEqual([
      "https://example.com/a",
    ]);
  });

  it("finds an identifier among any other lines, and nothing that could leave its quotes", () => {
    const piece = fc.oneof(
      fc.constantFrom("10.5555/", "pmid", "%22", "%", "https://"),
      fc.string(),
    );
    const noise = fc.array(piece).map((pieces) => pieces.join(""));
    fc.assert(
      fc.property(noise, noise, (before, after) => {
        const values = valuesIn(`${before}\nPMID: 90000001\n${after}`);
        expect(values).toContain("90000001");
        expect(values.join("")).not.toMatch(/["\\\s*]/);
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  // Quadratic work on these would take minutes.
  it.each(["1", ".", " ", "(", "%", "10.5555/", "pmid ", "/full", "pubmed.gov"])(
    "gets through %j repeated",
    (piece) => {
      const run = piece.repeat(200_000 / piece.length);
      expect(valuesIn(`${run}x\npmid ${run}/\nhttps://doi.org/10.5555/${run}x\nPMC1`)).toContain(
        "PMC1",
      );
    },
  );
});

describe("POST /papers/lookup", () => {
  const lookUp = async (text: string) => (await api.signIn()).post("/papers/lookup", { text });
  const pmids = (count: number) => Array.from({ length: count }, (_, at) => 90_000_001 + at);

  it("returns each paper once, in the order pasted, with a retraction marked", async () => {
    const data = '<ArticleIdList><ArticleId IdType="doi">10.5555/Same</ArticleId></ArticleIdList>';
    script.esearch = () => hitList(["90000001", "555"]);
    script.efetch = () =>
      articleSet(
        pubMedArticle("90000001", { data, citation: linkedTo("RetractionIn") }),
        pubMedArticle("555"),
      );
    script.search = () => europePmcReply({ source: "PPR", doi: "10.5555/preprint" });

    const { body } = await lookUp("10.5555/preprint\n90000001\n10.5555/same\n90000404\nmi tesis");

    expect(body).toMatchObject({
      papers: [{ preprint: true }, { pmid: "90000001", retracted: true }],
      notFound: ["90000404"],
      unreadable: ["mi tesis"],
    });
    expect(asked.search[0].query).toBe('DOI:"10.5555/preprint" OR (EXT_ID:90000404 AND SRC:MED)');
  });

  it("answers 503 in an outage, unless the other database has every paper", async () => {
    script.efetch = () => "<html>Down</html>";
    expect(await lookUp("90000001")).toMatchObject({
      status: 503,
      body: { error: { code: "unavailable" } },
    });
    script.search = () => europePmcReply({ pmid: "90000001" });
    expect((await lookUp("90000001")).body.papers).toHaveLength(1);
  });

  it("takes fifty references, a citation counting once, and no more", async () => {
    const citations = pmids(50).map((pmid) => `Arvelo A. doi: 10.5555/${pmid}. PMID: ${pmid}.`);
    expect((await lookUp(citations.join("\n"))).body.papers).toHaveLength(50);
    for (const text of [pmids(51).join(", "), "a".repeat(30_001)]) {
      expect((await lookUp(text)).body.error.message).toBe(
        "Pega como máximo 50 referencias a la vez",
      );
    }
  });

  it("needs a sign-in, limits the rate and opens no link", async () => {
    const text = `${environment.EUROPEPMC_URL}/search?pasted`;
    expect((await api.nobody.post("/papers/lookup", { text })).status).toBe(401);
    const user = await api.signIn();
    const replies = await Promise.all(pmids(31).map(() => user.post("/papers/lookup", { text })));
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
    expect(Object.values(asked).flat()).toEqual([]);
  });
});
