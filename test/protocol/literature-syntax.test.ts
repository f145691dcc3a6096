import {
  parseEuropePmcQuery,
  parsePubMedQuery,
  QueryError,
} from "@sustento/dev-server/literature/boolean-query";
import { Catalogue } from "@sustento/dev-server/literature/catalogue";
import {
  interpretEuropePmcTerm,
  interpretPubMedTerm,
} from "@sustento/dev-server/literature/fields";
import fc from "fast-check";
import { expect, test } from "vitest";

const BLANK = { source: "MED", abstract: [], publicationTypes: [], mesh: [] };
const catalogue = new Catalogue([
  { ...BLANK, id: "1", title: "Iron for anaemia in the children of Peru", year: 2015 },
  { ...BLANK, id: "2", title: "Iron deficiency anaemia", year: 2024, pmcid: "PMC2" },
  { ...BLANK, id: "3", title: "Deficiency of zinc or iron", publicationTypes: ["Review"] },
  { ...BLANK, id: "4", title: "Zinc supplements", mesh: ["Peru"], doi: "10.5555/A(1)" },
]);

const ids = (records) => records.map(({ id }) => id).join("");
const pubMed = (query) => ids(catalogue.search(parsePubMedQuery(query), interpretPubMedTerm));
const europePmc = (query) =>
  ids(catalogue.search(parseEuropePmcQuery(query), interpretEuropePmcTerm));

test.for([
  ["(iron deficiency)", "23"],
  ['"iron deficiency"[tiab]', "2"],
  ["(supplement)", "4"],
  ["zinc OR iron AND anaemia", "21"],
  ["iron AND (iron OR children)", "123"],
  ["iron AND 2020:3000[dp]", "2"],
  ['("Peru"[mh] OR "Peru"[tiab])', "14"],
  ['iron NOT ("review"[pt] OR "free full text"[sb])', "1"],
  ["iron AND hasabstract", ""],
  ['"10.5555/a(1)"[aid] OR 1[pmid]', "14"],
])("PubMed's %s finds %s, best first", ([query, found]) => expect(pubMed(query)).toBe(found));

test.for([
  ['TITLE_ABS:("supplement" OR ("zinc" AND "iron"))', "43"],
  ['TITLE_ABS:("Peru")', "1"],
  ['KW:"peru"', "4"],
  ['TITLE_ABS:("iron") AND PUB_YEAR:[2010 TO 2020]', "1"],
  ['TITLE_ABS:("iron") AND NOT PUB_TYPE:"review" AND NOT OPEN_ACCESS:y', "1"],
  ['(EXT_ID:1 AND SRC:MED) OR PMCID:PMC2 OR DOI:"10.5555/a(1)"', "124"],
])("Europe PMC's %s finds %s", ([query, found]) => expect(europePmc(query)).toBe(found));

test.for(["", "(iron", "iron)", "iron AND", "iron[tiabs]"])("%j is refused", (query) => {
  expect(() => pubMed(query)).toThrow(QueryError);
});

test("any query is answered or refused, never a crash", () => {
  const piece = fc.constantFrom("(", ")", '"', "[", "]", " ", ":", " AND ", " NOT ", "iron", "KW");
  const property = fc.property(
    fc.array(piece),
    fc.constantFrom(pubMed, europePmc),
    (pieces, search) => {
      try {
        expect(search(pieces.join(""))).toMatch(/^[1-4]*$/);
      } catch (error) {
        expect(error).toBeInstanceOf(QueryError);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
