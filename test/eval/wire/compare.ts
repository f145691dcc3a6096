import { isDeepStrictEqual } from "node:util";
import type { LiteratureRecord } from "@sustento/api/literature/literature-source";
import { authorName, cleanText } from "@sustento/shared";

/** One record of expected.json. The fields not named here are compared as they are. */
export interface Expected extends Record<string, unknown> {
  id: string;
  title: string | null;
  abstractStart: string | null;
  abstractEnd: string | null;
  abstractChars: number | null;
}

const SECTION_LABEL = /^[^\p{Ll}\n]+?: /gmu;

/** expected.json flattens exponents, which we mark, and keeps MathML's indentation, which we drop. */
function flat(text: string | null) {
  return cleanText(text ?? "").replace(/[\s^]/g, "");
}

function sameText(abstract: string, expected: Expected) {
  const text = flat(abstract);
  // Carets that the authors typed are counted there, and ours are not.
  const typedCarets = (expected.abstractChars ?? 0) - [...text].length;
  return (
    text.startsWith(flat(expected.abstractStart)) &&
    text.endsWith(flat(expected.abstractEnd)) &&
    [0, abstract.split("^").length - 1].includes(typedCarets)
  );
}

function sameAbstract(abstract: string, expected: Expected) {
  // An abstract with no sections may itself begin with what looks like our label.
  return sameText(abstract.replace(SECTION_LABEL, ""), expected) || sameText(abstract, expected);
}

function inExpectedShape({ paper, kind, notice, publicationTypes }: LiteratureRecord) {
  const [author] = paper.authorList;
  const [id, source = "PUBMED"] = new URL(paper.url).pathname.split("/").filter(Boolean).reverse();
  const server = source === "PPR" ? paper.journal : null;
  return {
    id,
    source,
    kind,
    pmid: paper.pmid,
    pmcid: paper.pmcid,
    doi: paper.doi,
    title: flat(paper.title),
    journal: paper.book || server ? null : paper.journal || null,
    journalAbbrev: paper.journalAbbreviation,
    bookTitle: paper.book?.title ?? null,
    publisher: paper.book?.publisher ?? server,
    year: paper.year,
    volume: paper.volume,
    issue: paper.issue,
    pages: paper.pages,
    elocation: paper.articleNumber,
    authorCount: paper.authorList.length,
    firstAuthor: author ? authorName({ ...author, suffix: undefined }) : null,
    firstAuthorSuffix: author && "suffix" in author ? author.suffix : null,
    hasAbstract: paper.abstract !== null,
    publicationTypes,
    retracted: paper.retracted,
    notice,
    preprint: paper.preprint,
  };
}

export function differences(record: LiteratureRecord | undefined, expected: Expected): string[] {
  if (!record) return ["the record is missing"];
  const wanted: Expected = {
    ...expected,
    title: flat(expected.title),
    year: expected.chapterYear ?? expected.year,
  };
  const found = Object.entries(inExpectedShape(record))
    .filter(([field, value]) => !isDeepStrictEqual(value, wanted[field] ?? null))
    .map(
      ([field, value]) =>
        `${field} is ${JSON.stringify(value)}, not ${JSON.stringify(wanted[field])}`,
    );
  return sameAbstract(record.paper.abstract ?? "", expected)
    ? found
    : [...found, "the abstract differs"];
}
