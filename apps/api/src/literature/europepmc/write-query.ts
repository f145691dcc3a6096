import type { Filters, StudyType } from "@sustento/shared";
import type { PaperId } from "../paper-id";
import { marksOf, UNCITABLE_TYPES } from "../records/publication-types";
import { REGIONS } from "../regions";
import { anyOf } from "../search-terms";

const MAX_QUERY_LENGTH = 1500;

function phrase(words: string): string {
  return `"${words}"`;
}

/** Words match in any order, but a very short one stays with its neighbour: "hepatitis b". */
function allWords(term: string): string {
  const parts = term.split(/(?<=.{3}) (?=\S{3})/);
  return parts.length > 1 ? `(${parts.map(phrase).join(" AND ")})` : phrase(term);
}

// Without a field, a word anywhere in the full text would match.
function inTitleOrAbstract(clauses: string[]): string {
  return `TITLE_ABS:${anyOf(clauses)}`;
}

function studyClause(studyTypes: StudyType[]): string {
  const { types, headings } = marksOf(studyTypes);
  return anyOf([
    ...types.map((type) => `PUB_TYPE:"${type}"`),
    ...headings.map((heading) => `KW:"${heading}"`),
  ]);
}

/** `concepts` hold only `plainWords`. To fit, the last synonyms go; a concept or filter never does. */
export function searchQuery(concepts: string[][], filters: Filters, now: Date): string {
  const { lastYears, studyTypes, region, openAccess } = filters;
  const query = [
    ...concepts.map((synonyms) => inTitleOrAbstract(synonyms.map(allWords))),
    "HAS_ABSTRACT:y",
    lastYears && `PUB_YEAR:[${now.getUTCFullYear() - lastYears} TO 3000]`,
    studyTypes?.length && studyClause(studyTypes),
    region && inTitleOrAbstract(REGIONS[region].names.map(phrase)),
    openAccess && "(OPEN_ACCESS:y OR HAS_FREE_FULLTEXT:y)",
    "NOT SRC:PAT",
    ...UNCITABLE_TYPES.map((type) => `NOT PUB_TYPE:"${type}"`),
  ]
    .filter(Boolean)
    .join(" AND ");
  const most = Math.max(...concepts.map((synonyms) => synonyms.length));
  if (query.length <= MAX_QUERY_LENGTH || most <= 1) return query;
  const shorter = concepts.map((synonyms) => synonyms.slice(0, most - 1));
  return searchQuery(shorter, filters, now);
}

function idClause({ kind, value }: PaperId): string {
  if (kind === "pmid") return `(EXT_ID:${value} AND SRC:MED)`;
  return kind === "pmcid" ? `PMCID:${value}` : `DOI:"${value}"`;
}

export function idQuery(ids: PaperId[]): string {
  return ids.map(idClause).join(" OR ");
}

/** Splits identifiers into groups that each fit in one query. */
export function idGroups(ids: PaperId[]): PaperId[][] {
  const groups: PaperId[][] = [];
  for (const id of ids) {
    const last = groups.at(-1);
    if (last && idQuery([...last, id]).length <= MAX_QUERY_LENGTH) last.push(id);
    else groups.push([id]);
  }
  return groups;
}
