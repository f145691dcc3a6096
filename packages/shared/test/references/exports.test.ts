import fc from "fast-check";
import { expect, test } from "vitest";
import { CITATION_STYLES, EXPORT_FORMATS, listFile, listText } from "../../src";
import cases from "./cases.json";
import { ARTICLE } from "./records";

const RTF_TOKEN = /\{\\fonttbl.*?\}\}|\\u(-?\d+)\\'3f|\\([\\{}])|\\([a-z]+)-?\d* ?|[{}\n]/g;

/** The text that a word processor would show, with the breaks of a plain list. */
function readRtf(rtf: string) {
  return rtf
    .replace(RTF_TOKEN, (_token, unit, literal, word) =>
      unit ? String.fromCharCode(Number(unit)) : (literal ?? { par: "\n\n", tab: " " }[word] ?? ""),
    )
    .replace(/\n\n$/, "");
}

const content = (format, records, style = "vancouver") =>
  listFile({ name: "", style, records }, format).content;

test.each(cases)("the RTF reads back as the same text: $name", ({ record, vancouver, apa7 }) => {
  expect(readRtf(content("rtf", [record]))).toBe(`1. ${vancouver}`);
  expect(readRtf(content("rtf", [record], "apa7"))).toBe(apa7);
});

test("the RTF has italics, a hanging indent and signed UTF-16 escapes", () => {
  const rtf = content("rtf", [{ ...ARTICLE, title: "ñ 𝛽 {\\b <i>x</i>}" }], "apa7");
  expect(rtf).toContain("{\\i Journal of Imaginary Medicine}, {\\i 43}(2)");
  expect(rtf).toContain("\\li720\\fi-720");
  expect(rtf).toContain("\\u241\\'3f \\u-10187\\'3f\\u-8451\\'3f \\{\\\\b <i>x</i>\\}");
});

test.each(CITATION_STYLES)("every %s export marks a retracted paper, and no other", (style) => {
  const exported = (records) => [
    listText({ name: "", style, records }),
    ...EXPORT_FORMATS.map((format) => content(format, records, style)),
  ];
  for (const text of exported([{ ...ARTICLE, retracted: true }]))
    expect(text).toMatch(/retracted/i);
  for (const text of exported([ARTICLE])) expect(text).not.toMatch(/retracted/i);
});

test("BibTeX keys are unique", () => {
  expect(content("bib", [ARTICLE, ARTICLE]).match(/^@.*/gm)).toEqual([
    "@article{arvelo2020,",
    "@article{arvelo2020-2,",
  ]);
});

test.each([
  ["Marco teórico: niños ≥ 5 años", "referencias-marco-teorico-ninos-5-anos.rtf"],
  ['../../a\\b\r\n"c"', "referencias-a-b-c.rtf"],
  ["🩺", "referencias.rtf"],
])("the collection %j is saved as %s", (name, fileName) => {
  expect(listFile({ name, style: "apa7", records: [] }, "rtf").name).toBe(fileName);
});

test("whatever a record holds stays inside its own entry", () => {
  const tricky = fc.constantFrom(
    "\\par ",
    "{",
    "}",
    "\\",
    "\nER  - \n",
    "\n@book{",
    "12-9",
    "%",
    "\ud800",
  );
  const text = fc.string({ unit: fc.oneof(tricky, fc.string({ unit: "binary", maxLength: 2 })) });
  const authors = fc.array(
    fc.oneof(fc.record({ group: text }), fc.record({ family: text, initials: text, suffix: text })),
    { maxLength: 3 },
  );
  const texts = "title journal journalAbbreviation volume issue pages articleNumber doi pmid url";
  const record = fc.record({
    ...Object.fromEntries(texts.split(" ").map((field) => [field, text])),
    authors,
    year: fc.option(fc.integer({ min: 1800, max: 2100 })),
    preprint: fc.boolean(),
    book: fc.option(fc.record({ title: text, editors: authors, publisher: text, place: text }), {
      freq: 2,
    }),
  });
  const list = fc.record({
    name: text,
    style: fc.constantFrom(...CITATION_STYLES),
    records: fc.array(record, { minLength: 1, maxLength: 3 }),
  });

  fc.assert(
    fc.property(list, (given) => {
      const [rtf, ris, bib] = EXPORT_FORMATS.map((format) => listFile(given, format));
      expect(rtf.name).toMatch(/^[a-z\d-]+\.rtf$/);
      expect(rtf.content).toMatch(/^[ -~\n]+$/);
      expect(readRtf(rtf.content)).toBe(listText(given));
      expect(ris.content.match(/^ER {2}- /gm)).toHaveLength(given.records.length);
      expect(bib.content.match(/^@/gm)).toHaveLength(given.records.length);
      expect(bib.content.split("{")).toHaveLength(bib.content.split("}").length);
    }),
    { seed: 7, numRuns: 150 },
  );
});
