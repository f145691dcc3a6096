import { paperKeys, type Paper } from "@sustento/shared";
import type { LiteratureRecord } from "../../literature/literature-source";

export interface Hit {
  record: LiteratureRecord;
  /** Both count from 0: the search that found it, and its place in that database's reply. */
  round: number;
  rank: number;
}

/** One paper that may be cited, with every hit that stood for it. */
export interface Candidate {
  paper: Paper;
  hits: Hit[];
}

function groupDuplicates(hits: Hit[]): Hit[][] {
  const groupOf = new Map<string, Hit[]>();
  const keysOf = (hit: Hit): string[] => [hit.record.paper.url, ...paperKeys(hit.record.paper)];
  for (const hit of hits) {
    const group = [...new Set(keysOf(hit).flatMap((key) => groupOf.get(key) ?? [])), hit];
    for (const key of group.flatMap(keysOf)) groupOf.set(key, group);
  }
  return [...new Set(groupOf.values())];
}

const isCitable = ({ paper, kind, notice }: LiteratureRecord): boolean =>
  kind !== "patent" && notice === null && Boolean(paper.abstract?.trim());

function publishedAndNewerFirst(a: Paper, b: Paper): number {
  const isOneRecord = a.pmid !== null && a.pmid === b.pmid;
  return (
    Number(a.preprint) - Number(b.preprint) ||
    (isOneRecord ? 0 : (b.year ?? 0) - (a.year ?? 0)) ||
    Number(b.origin === "pubmed") - Number(a.origin === "pubmed")
  );
}

// A preprint or an older edition shares only the title, and its details are its own.
function completed(paper: Paper, other: Paper): Paper {
  const identifiers = paperKeys({ ...paper, title: "" });
  if (!paperKeys(other).some((key) => identifiers.includes(key))) return paper;
  return {
    ...paper,
    pmid: paper.pmid ?? other.pmid,
    pmcid: paper.pmcid ?? other.pmcid,
    doi: paper.doi ?? other.doi,
    year: paper.year ?? other.year,
    volume: paper.volume ?? other.volume,
    issue: paper.issue ?? other.issue,
    studyType: paper.studyType ?? other.studyType,
    openAccess: paper.openAccess || other.openAccess,
    animalStudy: paper.animalStudy || other.animalStudy,
    expressionOfConcern: paper.expressionOfConcern || other.expressionOfConcern,
  };
}

/** One candidate a paper, leaving out those that either database knows to be retracted. */
export function mergeHits(allHits: Hit[]): Candidate[] {
  return groupDuplicates(allHits).flatMap((hits) => {
    const records = hits.map((hit) => hit.record);
    if (records.some(({ paper, notice }) => paper.retracted || notice === "retraction")) return [];
    const papers = records.filter(isCitable).map((record) => record.paper);
    const [best] = papers.sort(publishedAndNewerFirst);
    if (!best) return [];
    return [{ paper: records.map((record) => record.paper).reduce(completed, best), hits }];
  });
}
