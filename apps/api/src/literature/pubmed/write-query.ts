import type { Filters, StudyType } from "@sustento/shared";
import type { PaperId } from "../paper-id";
import { marksOf, RETRACTED_TYPE, UNCITABLE_TYPES } from "../records/publication-types";
import { REGIONS } from "../regions";
import { anyOf, plainWords } from "../search-terms";

// Terms go unquoted so that PubMed expands them to MeSH, and there these words are commands.
const COMMAND =
  /^(?:pubstatus.*|has(?:structured|abstract|associated|comment|corrected|erratum|expression|original|partial|rep|retract|summary|update).*)$/;

export function pubMedWords(term: string): string[] {
  return plainWords(term).filter((word) => !COMMAND.test(word));
}

function tagged(tag: string, values: string[]): string[] {
  return values.map((value) => `"${value}"[${tag}]`);
}

function studyClause(studyTypes: StudyType[]): string {
  const { types, headings } = marksOf(studyTypes);
  return anyOf([...tagged("pt", types), ...tagged("mh", headings)]);
}

function regionClause(region: keyof typeof REGIONS): string {
  const { headings, names } = REGIONS[region];
  return anyOf([...tagged("mh", headings), ...tagged("tiab", names)]);
}

/** `concepts` hold only `pubMedWords`. Operators apply left to right, so NOT goes last. */
export function searchQuery(concepts: string[][], filters: Filters, now: Date): string {
  const { lastYears, studyTypes, region, openAccess } = filters;
  const required = [
    ...concepts.map((synonyms) => anyOf(synonyms.map((term) => `(${term})`))),
    "hasabstract",
    lastYears && `${now.getUTCFullYear() - lastYears}:3000[dp]`,
    studyTypes?.length && studyClause(studyTypes),
    region && regionClause(region),
    openAccess && '"free full text"[sb]',
  ].filter(Boolean);
  const excluded = anyOf(["hasretractionin", ...tagged("pt", UNCITABLE_TYPES)]);
  return `${required.join(" AND ")} NOT ${excluded}`;
}

export function idQuery(ids: PaperId[]): string {
  return ids
    .map(({ kind, value }) => (kind === "doi" ? `"${value}"[aid]` : `${value}[${kind}]`))
    .join(" OR ");
}

export function flaggedQuery(ids: PaperId[]): string {
  const flags = ["hasretractionin", "hasexpressionofconcernin", ...tagged("pt", [RETRACTED_TYPE])];
  return `(${idQuery(ids)}) AND ${anyOf(flags)}`;
}
