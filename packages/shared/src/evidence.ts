import type { Paper } from "./contracts/paper";
import type { Filters } from "./contracts/query";
import type { SharedAnswer } from "./contracts/share";
import type texts from "./evidence.es.json";

type Group = "flags" | "studyTypes" | "filters";

/** A key of `evidenceTexts`. */
export type EvidenceKey = { [G in Group]: `${G}.${keyof (typeof texts)[G] & string}` }[Group];

export interface PaperTag {
  key: EvidenceKey;
  tone: "bad" | "caution" | "study" | "good";
}

/** What a source's metadata says of it, warnings first. */
export function paperTags(paper: Omit<Paper, "abstract">): PaperTag[] {
  const tags: (PaperTag | false | null)[] = [
    paper.retracted && { key: "flags.retracted", tone: "bad" },
    paper.expressionOfConcern && { key: "flags.expressionOfConcern", tone: "caution" },
    paper.preprint && { key: "flags.preprint", tone: "caution" },
    paper.animalStudy && { key: "flags.animalStudy", tone: "caution" },
    paper.studyType && { key: `studyTypes.${paper.studyType}`, tone: "study" },
    paper.openAccess && { key: "flags.openAccess", tone: "good" },
  ];
  return tags.filter((tag) => !!tag);
}

export function filterKeys({
  lastYears,
  studyTypes = [],
  region,
  openAccess,
}: Filters): EvidenceKey[] {
  const keys: (EvidenceKey | false | undefined)[] = [
    lastYears && `filters.last${lastYears}`,
    ...studyTypes.map((type) => `studyTypes.${type}` as const),
    region && `filters.${region}`,
    openAccess && "filters.openAccess",
  ];
  return keys.filter((key) => typeof key === "string");
}

/** Each concept by its first synonym. */
export function searchSummary(searchTerms: string[][]): string {
  return searchTerms.map(([term]) => term).join(" · ");
}

export function citedNumbers({ sentences }: Pick<SharedAnswer, "sentences">): number[] {
  return [...new Set(sentences.flatMap(({ citations }) => citations.map(({ number }) => number)))];
}

export function citesRetracted(answer: Pick<SharedAnswer, "sentences" | "sources">): boolean {
  const cited = citedNumbers(answer);
  return answer.sources.some(({ number, retracted }) => retracted && cited.includes(number));
}
