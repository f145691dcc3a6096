import type { StudyType } from "@sustento/shared";

interface StudyMarks {
  types: string[];
  headings: string[];
}

/** How indexers mark each kind of study. The filters and the cards' labels both follow it. */
export const STUDY_MARKS: Record<StudyType, StudyMarks> = {
  guideline: { types: ["practice guideline", "guideline"], headings: [] },
  meta_analysis: { types: ["meta-analysis", "network meta-analysis"], headings: [] },
  systematic_review: { types: ["systematic review"], headings: [] },
  randomized_trial: { types: ["randomized controlled trial"], headings: [] },
  clinical_trial: {
    types: ["clinical trial", "controlled clinical trial", "pragmatic clinical trial"],
    headings: [],
  },
  observational: {
    types: ["observational study"],
    headings: ["cohort studies", "case-control studies", "cross-sectional studies"],
  },
  case_report: { types: ["case reports"], headings: [] },
  review: { types: ["review", "scoping review"], headings: [] },
};

export function marksOf(studyTypes: StudyType[]): StudyMarks {
  const marks = [...new Set(studyTypes)].map((studyType) => STUDY_MARKS[studyType]);
  return {
    types: marks.flatMap(({ types }) => types),
    headings: marks.flatMap(({ headings }) => headings),
  };
}

export const RETRACTED_TYPE = "retracted publication";

export const NOTICE_TYPES = {
  retraction: "retraction notice",
  concern: "expression of concern",
  erratum: "published erratum",
};

export const UNCITABLE_TYPES = [RETRACTED_TYPE, ...Object.values(NOTICE_TYPES)];

/** NLM's former names, and the publishers' names that Europe PMC passes on. */
const OTHER_NAMES = new Map([
  ["retraction of publication", NOTICE_TYPES.retraction],
  ["retraction", NOTICE_TYPES.retraction],
  ["expression-of-concern", NOTICE_TYPES.concern],
  ["correction", NOTICE_TYPES.erratum],
  ["systematic-review", "systematic review"],
  ["review-article", "review"],
  ["case-report", "case reports"],
]);

export function standardType(publicationType: string): string {
  const name = publicationType.toLowerCase().replace(/, phase [iv]+$/, "");
  return OTHER_NAMES.get(name) ?? name;
}
