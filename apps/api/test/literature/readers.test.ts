import { paperSchema } from "@sustento/shared";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readEuropePmcRecords } from "../../src/literature/europepmc/read-reply";
import { LiteratureError } from "../../src/literature/literature-error";
import { readPubMedRecords } from "../../src/literature/pubmed/read-replies";
import { plainText } from "../../src/literature/records/plain-text";
import { articleSet, europePmcReply, linkedTo, pubMedArticle } from "./replies";

const NOW = new Date("2026-06-01");
const fromPubMed = (...records: string[]) => readPubMedRecords(articleSet(...records), NOW);
const fromEuropePmc = (fields: object) => readEuropePmcRecords(europePmcReply(fields))[0];

const TRIAL = pubMedArticle("101", {
  article: `<Journal><JournalIssue><Volume>54 Suppl 3</Volume>
      <PubDate><MedlineDate>Winter 2019-2020</MedlineDate></PubDate></JournalIssue>
      <Title>Imaginary medicine</Title><ISOAbbreviation>Imagin Med</ISOAbbreviation></Journal>
    <ArticleTitle>HbA<sub>1c</sub> after examplin <i>in vivo</i>.</ArticleTitle>
    <ELocationID EIdType="pii">e77</ELocationID>
    <Abstract><AbstractText Label="AIM"/><AbstractText Label="Methods">We gave 10<sup>9</sup> units.</AbstractText>
      <AbstractText Label="RESULTS">&#x3b2; fell (P&lt;<mml:math><mml:msup> <mml:mn>10</mml:mn>
        <mml:mrow><mml:mo>-</mml:mo> <mml:mn>3</mml:mn></mml:mrow></mml:msup></mml:math>).</AbstractText>
      <CopyrightInformation>Ours.</CopyrightInformation></Abstract>
    <AuthorList><Author><LastName>Arvelo</LastName><Initials>JC</Initials><Suffix>Jr</Suffix></Author>
      <Author ValidYN="N"><LastName>Misprint</LastName></Author>
      <Author><CollectiveName>PUNA Group</CollectiveName></Author></AuthorList>
    <PublicationTypeList><PublicationType>Randomized Controlled Trial</PublicationType></PublicationTypeList>`,
  citation: `${linkedTo("ErratumIn")}<OtherAbstract><AbstractText>Otro.</AbstractText></OtherAbstract>`,
  data: `<ArticleIdList><ArticleId IdType="doi">10.5555/Own</ArticleId></ArticleIdList>
    <ReferenceList><Reference><ArticleIdList><ArticleId IdType="pmc">PMC9</ArticleId>
    </ArticleIdList></Reference></ReferenceList>`,
});

describe("plain text", () => {
  it.each([
    ["5×10<sup>18</sup> per m<sup>2</sup>·min<sup>−1</sup>", "5×10^18 per m^2·min^−1"],
    ["10 <sup><i>6</i></sup> and 2<sup>n</sup>", "10 ^6 and 2^n"],
    [
      "2<sup>nd</sup> CD4<sup>+</sup> Ca<sup>2+</sup> <sup>18</sup>F X<sup>®</sup>",
      "2nd CD4+ Ca2+ 18F X®",
    ],
    ["FEV<sub>1</sub>80% and log<sub>10</sub>5", "FEV1 80% and log10 5"],
    ["P<0.001, <i>n</i> <a third, age >65", "P<0.001, n <a third, age >65"],
    ["&lt;i&gt;E. coli&lt;/i&gt; &amp; Crohn&#039;s, R&D", "E. coli & Crohn's, R&D"],
    ['<p>One.</p><p><a href="https://example.org">Two</a>\u2009\u0000.</p>', "One. Two ."],
  ])("%s", (markup, text) => expect(plainText(markup)).toBe(text));
});

describe("PubMed records", () => {
  it("reads an article's own fields and no one else's", () => {
    expect(fromPubMed(TRIAL)[0].paper).toMatchObject({
      url: "https://pubmed.ncbi.nlm.nih.gov/101/",
      title: "HbA1c after examplin in vivo.",
      journalAbbreviation: "Imagin Med",
      year: 2019,
      volume: "54 Suppl 3",
      pages: null,
      articleNumber: "e77",
      pmcid: null,
      doi: "10.5555/Own",
      authorList: [{ family: "Arvelo", initials: "JC", suffix: "Jr" }, { group: "PUNA Group" }],
      abstract: "METHODS: We gave 10^9 units.\nRESULTS: β fell (P<10^-3).",
      studyType: "randomized_trial",
      retracted: false,
    });
  });

  it("gives a chapter its own year and authors", () => {
    const people = (type: string, name: string) =>
      `<AuthorList Type="${type}"><Author><LastName>${name}</LastName></Author></AuthorList>`;
    const [{ paper }] = fromPubMed(`<PubmedBookArticle><BookDocument><PMID>7</PMID>
      <Book><BookTitle>Pearls</BookTitle><PubDate><Year>1993</Year></PubDate>${people("editors", "Elwane")}</Book>
      <ArticleTitle>Soroche</ArticleTitle>${people("authors", "Dravik")}
      <DateRevised><Year>2024</Year></DateRevised></BookDocument></PubmedBookArticle>`);
    expect(paper).toMatchObject({
      title: "Soroche",
      journal: "Pearls",
      year: 2024,
      authorList: [{ family: "Dravik" }],
      book: { editors: [{ family: "Elwane" }] },
    });
  });

  it.each([
    [2025, true],
    [2027, false],
  ])("released in PMC in %i: open access is %s", (year, openAccess) => {
    const data = `<History><PubMedPubDate PubStatus="pmc-release"><Year>${year}</Year></PubMedPubDate></History>
      <ArticleIdList><ArticleId IdType="pmc">PMC1</ArticleId></ArticleIdList>`;
    expect(fromPubMed(pubMedArticle("1", { data }))[0].paper.openAccess).toBe(openAccess);
  });

  it("loses only the record that is broken, and fails when all are", () => {
    const broken = pubMedArticle("2", { article: "<ArticleTitle>a < b</Title>" });
    expect(fromPubMed(broken, TRIAL, pubMedArticle("none"))).toHaveLength(1);
    expect(() => fromPubMed(broken)).toThrow(LiteratureError);
  });
});

describe("Europe PMC records", () => {
  it("reads a preprint with headings and a bare less-than sign", () => {
    const { paper } = fromEuropePmc({
      id: "PPR5",
      source: "PPR",
      abstractText: "<title>Abstract</title><p>Why.</p><h4>Results:</h4>P<0.01 if <i>n</i>>5.",
      firstPublicationDate: "2024-02-18",
      pageInfo: "Not Available",
      bookOrReportDetails: { publisher: "medRxiv" },
      authorList: { author: [{ fullName: "Arvelo J 3rd", lastName: "Arvelo", initials: "J" }] },
      fullTextUrlList: { fullTextUrl: [{ availabilityCode: "F" }] },
    });
    expect(paper).toMatchObject({
      url: "https://europepmc.org/article/PPR/PPR5",
      abstract: "Why.\nRESULTS: P<0.01 if n>5.",
      journal: "medRxiv",
      year: 2024,
      pages: null,
      authorList: [{ family: "Arvelo", initials: "J", suffix: "3rd" }],
      preprint: true,
      openAccess: true,
    });
  });

  it("gives a chapter its own year", () => {
    const { paper } = fromEuropePmc({
      pubYear: "1993",
      firstPublicationDate: "2025-05-29",
      bookOrReportDetails: { publisher: "Pearl Press, Oyster Bay (FL)", comprisingTitle: "Pearls" },
    });
    expect(paper).toMatchObject({
      year: 2025,
      book: { publisher: "Pearl Press", place: "Oyster Bay (FL)" },
    });
  });

  it("skips a result of an unknown shape", () => {
    expect(readEuropePmcRecords(europePmcReply({ title: [] }, {}))).toHaveLength(1);
  });

  it.each([
    [{ types: ["Review", "Meta-Analysis"] }, { studyType: "meta_analysis" }],
    [{ types: ["Clinical Trial, Phase III"] }, { studyType: "clinical_trial" }],
    [{ types: ["Randomized Controlled Trial", "Clinical Trial Protocol"] }, { studyType: null }],
    [{ mesh: ["Cross-Sectional Studies"] }, { studyType: "observational" }],
    [{ types: ["review-article"], mesh: ["Cohort Studies"] }, { studyType: "review" }],
    [{ mesh: ["Animals", "Mice"] }, { animalStudy: true }],
    [{ mesh: ["Animals", "Humans"] }, { animalStudy: false }],
    [{ types: ["Retracted Publication"] }, { retracted: true, notice: null }],
    [{ links: ["Retraction in"] }, { retracted: true }],
    [{ title: "RETRACTED ARTICLE: Examplin." }, { retracted: true }],
    [{ title: "Retracted nipples: a review." }, { retracted: false }],
    [{ links: ["Expression of concern in"] }, { expressionOfConcern: true, retracted: false }],
    [{ types: ["RETRACTION OF PUBLICATION"] }, { notice: "retraction", retracted: false }],
    [{ types: ["Published Erratum"] }, { notice: "erratum" }],
  ])("indexed as %j is %j", (indexing, verdict) => {
    const { title, types, mesh, links } = {
      title: "",
      types: [],
      mesh: [],
      links: [],
      ...indexing,
    };
    const { paper, notice } = fromEuropePmc({
      title,
      pubTypeList: { pubType: types },
      meshHeadingList: { meshHeading: mesh.map((descriptorName) => ({ descriptorName })) },
      commentCorrectionList: { commentCorrection: links.map((type) => ({ type })) },
    });
    expect({ ...paper, notice }).toMatchObject(verdict);
  });
});

describe("any input", () => {
  const PIECES = [
    "<",
    ">",
    "&",
    "&lt;",
    "&#0;",
    "&#xD800;",
    "<sup>",
    "</sup>",
    "<h4>",
    "</h4>",
    "<i>",
    '<a b="',
    " ",
    "1",
  ];
  const markup = fc
    .array(fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: "binary" })))
    .map((pieces) => pieces.join(""));

  it("gives Europe PMC papers that PostgreSQL can store", () => {
    fc.assert(
      fc.property(markup, markup, (title, abstractText) => {
        const paper = paperSchema.parse(fromEuropePmc({ title, abstractText }).paper);
        expect(`${paper.title} ${paper.abstract}`).not.toMatch(/[\0\p{Cs}]/u);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it("spares a PubMed record whatever happens to its neighbour", () => {
    fc.assert(
      fc.property(fc.nat(TRIAL.length), fc.nat(40), markup, (at, cut, noise) => {
        const records = fromPubMed(
          TRIAL.slice(0, at) + noise + TRIAL.slice(at + cut),
          pubMedArticle("5"),
        );
        expect(records.map(({ paper }) => paperSchema.parse(paper).pmid)).toContain("5");
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  it("never takes part of a PubMed reply for the whole", () => {
    const whole = articleSet(TRIAL, TRIAL).trim();
    fc.assert(
      fc.property(fc.nat(whole.length - 1), (length) => {
        expect(() => readPubMedRecords(whole.slice(0, length), NOW)).toThrow(LiteratureError);
      }),
      { seed: 3 },
    );
  });

  // Quadratic work on these would take minutes.
  it.each([...PIECES, "<sup><i>", "1<sup>2</sup>"])("gets through %j repeated", (piece) => {
    const text = `a${piece.repeat(300_000 / piece.length)}a`;
    const article = `<ArticleTitle>${text}</ArticleTitle>`;
    expect(fromEuropePmc({ abstractText: text }).paper.abstract).toMatch(/^a/);
    expect(fromPubMed(TRIAL, pubMedArticle("1", { article }))[0].paper.pmid).toBe("101");
  });
});
