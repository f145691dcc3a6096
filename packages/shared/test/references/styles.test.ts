import { describe, expect, test } from "vitest";
import { listText, referenceRecord, referenceSpans, referenceText } from "../../src";
import { aPaper } from "../builders";
// Model-written cases: the people, journals and DOIs are invented.
import cases from "./cases.json";
import { ARTICLE, BOOK, CHAPTER, person, PREPRINT } from "./records";

const both = (record) => [referenceText(record, "vancouver"), referenceText(record, "apa7")];

describe.each(["vancouver", "apa7"])("%s", (style) => {
  test.each(cases)("$name", (example) => {
    expect(referenceText(example.record, style)).toBe(example[style]);
  });
});

test("a chapter names its book, editors and publisher", () => {
  expect(both(CHAPTER)).toEqual([
    "Arvelo A. Examplin Deficiency. In: Dravik D, Elwane EF, editors. ImaginaryReviews® [Internet]. Seattle (WA): Fictional Press; 2024. Available from: https://example.org/1/",
    "Arvelo, A. (2024). Examplin Deficiency. In D. Dravik & E. F. Elwane (Eds.), ImaginaryReviews®. Fictional Press. https://example.org/1/",
  ]);
  const printed = {
    ...CHAPTER,
    url: null,
    pages: "93-113",
    book: { ...CHAPTER.book, editors: [] },
  };
  expect(both(printed)).toEqual([
    "Arvelo A. Examplin Deficiency. In: ImaginaryReviews®. Seattle (WA): Fictional Press; 2024. p. 93-113.",
    "Arvelo, A. (2024). Examplin Deficiency. In ImaginaryReviews® (pp. 93–113). Fictional Press.",
  ]);
});

test("a whole book is named once, its editors standing in for authors", () => {
  expect(both(BOOK)).toEqual([
    "Dravik D, editor. Imaginary Toxicology [Internet]. Seattle (WA): Fictional Press; 2024. Available from: https://doi.org/10.0000/book",
    "Dravik, D. (Ed.). (2024). Imaginary Toxicology. Fictional Press. https://doi.org/10.0000/book",
  ]);
  expect(referenceText({ ...BOOK, authors: [{ group: "Fictional Press" }] }, "apa7")).toBe(
    "Fictional Press. (2024). Imaginary Toxicology. https://doi.org/10.0000/book",
  );
});

test("a preprint says that it is one", () => {
  expect(both(PREPRINT)).toEqual([
    "Arvelo A. Signals of dengue. fictRxiv [Preprint]. 2024. Available from: https://doi.org/10.0000/2024.1",
    "Arvelo, A. (2024). Signals of dengue [Preprint]. fictRxiv. https://doi.org/10.0000/2024.1",
  ]);
});

test.each([
  [ARTICLE, ["Journal of Imaginary Medicine", "43"]],
  [CHAPTER, ["ImaginaryReviews®"]],
  [BOOK, ["Imaginary Toxicology"]],
  [PREPRINT, ["Signals of dengue"]],
])("APA italicises the work that stands alone, and Vancouver nothing", (record, expected) => {
  const italics = (style) =>
    referenceSpans(record, style).flatMap((span) => (span.italic ? span.text : []));
  expect(italics("apa7")).toEqual(expected);
  expect(italics("vancouver")).toEqual([]);
});

test.each([
  [{ pages: "100–104" }, "43(2):100-4.", "43(2), 100–104."],
  [{ pages: "123-130.e5" }, "43(2):123-30.e5.", "43(2), 123–130.e5."],
  [{ pages: "55.e1-55.e9" }, "43(2):55.e1-55.e9.", "43(2), 55.e1–55.e9."],
  [{ pages: "41-48; discussion 48-9" }, ":41-8; discussion 48-9.", ", 41–48; discussion 48–49."],
  [{ pages: "381S-9S" }, ":381S-389S.", ", 381S–389S."],
  [{ pages: "e77-e77" }, ":e77.", ", Article e77."],
  [{ pages: "CD001234" }, ":CD001234.", ", Article CD001234."],
  [{ pages: "S93" }, ":S93.", "(2), S93."],
  [{ pages: "417", articleNumber: "417" }, ":417.", ", Article 417."],
  [{ pages: null, articleNumber: "S0000-258X(20)30268-0" }, "43(2).", "43(2)."],
  [{ issue: "Supplement_2" }, "43(Supplement_2):7-19.", "43(Suppl. 2), 7–19."],
  [{ issue: "sup1" }, "43(sup1):7-19.", "43(Suppl. 1), 7–19."],
  [{ volume: "43 Suppl 1", issue: "Suppl 1" }, "43 Suppl 1(Suppl 1):7-19.", " 43(Suppl. 1), 7–19."],
])("%j", (fields, vancouverEnd, apaEnd) => {
  const [vancouver, apa] = both({ ...ARTICLE, ...fields });
  expect(vancouver.slice(-vancouverEnd.length)).toBe(vancouverEnd);
  expect(apa.slice(-apaEnd.length)).toBe(apaEnd);
});

test.each([
  ["Revista imaginaria de salud = Imaginary journal of health", "Revista Imaginaria de Salud"],
  ["Progress in neuro-fiction & eHealth", "Progress in Neuro-Fiction & eHealth"],
  ["Women's fiction (New York, N.Y. : 1990)", "Women's Fiction"],
  ["Fiction (Lima) : official journal of fiction", "Fiction"],
])("APA calls %s by the name on its cover", (journal, name) => {
  expect(referenceText({ ...ARTICLE, journal }, "apa7")).toContain(`. ${name}, 43(2)`);
});

test("a paper is cited by its structured authors", () => {
  const record = referenceRecord(aPaper({ title: "Examplin.", retracted: true }));
  expect(referenceText(record, "vancouver")).toBe(
    "Example A, Sample BC. Examplin. J Imagin Med. 2024;12(3):101-12. [Retracted]",
  );
});

describe("a list", () => {
  const work = (authors, year, title) => ({ authors: authors.map(person), year, title });
  const lines = (style, records) => listText({ name: "", style, records }).split("\n\n");

  test("in Vancouver is numbered in the order given", () => {
    expect(lines("vancouver", [work(["Zeta Z"], 2020, "B"), work(["Alfa A"], 2020, "A")])).toEqual([
      "1. Zeta Z. B. 2020.",
      "2. Alfa A. A. 2020.",
    ]);
  });

  test("in APA is alphabetical, with letters for the same authors and year", () => {
    const records = [
      work(["Ñahui A"], 2020, "Iron"),
      work(["Browning A"], 2001, "Salt"),
      work(["Brown J"], 2020, "A zinc trial"),
      work(["Nuvel A"], 2020, "Iodine"),
      work(["Brown J", "Abel A"], 1999, "Fever"),
      work([], 2020, "The cough"),
      work(["de la Torvela M"], 2020, "Sleep"),
      work(["Brown J"], 2020, "Malaria"),
      work(["Ávila B"], 2020, "Pain"),
      work(["Brown J"], 2019, "Typhus"),
    ];
    expect(lines("apa7", records)).toEqual([
      "Ávila, B. (2020). Pain.",
      "Brown, J. (2019). Typhus.",
      "Brown, J. (2020a). Malaria.",
      "Brown, J. (2020b). A zinc trial.",
      "Brown, J., & Abel, A. (1999). Fever.",
      "Browning, A. (2001). Salt.",
      "The cough. (2020).",
      "de la Torvela, M. (2020). Sleep.",
      "Nuvel, A. (2020). Iodine.",
      "Ñahui, A. (2020). Iron.",
    ]);
  });

  test("in APA has letters past z", () => {
    const records = Array.from({ length: 28 }, (_, index) =>
      work(["Alfa A"], 2020, `T${index + 10}`),
    );
    expect(lines("apa7", records).slice(-3).join()).toMatch(/2020z.*2020aa.*2020ab/);
  });
});
