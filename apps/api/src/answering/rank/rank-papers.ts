import { ORIGINS, type Paper, type StudyType } from "@sustento/shared";
import type { SearchPlan } from "../plan/plan-search";
import { coverage } from "./coverage";
import type { Candidate } from "./merge-hits";

export const SOURCE_COUNT = { min: 2, max: 8 } as const;

const RANK_SHARE = 0.3;
const RANK_DAMPING = 5;
const UNKNOWN_WORD_WEIGHT = 0.3;

// Small beside relevance: a trial passes an equally relevant case report, not a more relevant one.
const EVIDENCE_BONUS: Record<StudyType, number> = {
  guideline: 0.1,
  meta_analysis: 0.1,
  systematic_review: 0.1,
  randomized_trial: 0.07,
  clinical_trial: 0.04,
  review: 0.01,
  observational: 0.01,
  case_report: -0.06,
};

function trust(paper: Paper): number {
  const doubts = [paper.preprint, paper.animalStudy, paper.expressionOfConcern].filter(Boolean);
  return (paper.studyType ? EVIDENCE_BONUS[paper.studyType] : 0) - 0.1 * doubts.length;
}

/** Reciprocal rank fusion, scaled so that first place in both databases is 1. */
function fusedRank({ hits }: Candidate): number {
  const shares = ORIGINS.map((origin) => {
    const ranks = hits.filter((hit) => hit.record.paper.origin === origin).map((hit) => hit.rank);
    return RANK_DAMPING / (RANK_DAMPING + Math.min(...ranks));
  });
  return shares.reduce((sum, share) => sum + share) / ORIGINS.length;
}

/** The best eight papers, or none when there are too few to answer from. */
export function rankPapers(candidates: Candidate[], plan: SearchPlan): Paper[] {
  if (candidates.length < SOURCE_COUNT.min) return [];
  const concepts = [
    ...plan.concepts,
    ...plan.unknownWords.map((word) => ({ terms: [word], weight: UNKNOWN_WORD_WEIGHT })),
  ];
  const score = (candidate: Candidate): number =>
    (1 - RANK_SHARE) * coverage(candidate, concepts) +
    RANK_SHARE * fusedRank(candidate) +
    trust(candidate.paper);
  return candidates
    .map((candidate) => ({ paper: candidate.paper, score: score(candidate) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, SOURCE_COUNT.max)
    .map(({ paper }) => paper);
}
