import anatomy from "./data/anatomy.json";
import biology from "./data/biology.json";
import conditions from "./data/conditions.json";
import drugs from "./data/drugs.json";
import examinations from "./data/examinations.json";
import foods from "./data/foods.json";
import infections from "./data/infections.json";
import modifiers from "./data/modifiers.json";
import outcomes from "./data/outcomes.json";
import peruProblems from "./data/peru-problems.json";
import peruRemedies from "./data/peru-remedies.json";
import populations from "./data/populations.json";
import procedures from "./data/procedures.json";
import qualifiers from "./data/qualifiers.json";
import studyWords from "./data/study-words.json";
import symptoms from "./data/symptoms.json";

export interface Standing {
  /** How much a paper's relevance depends on it, from 0 to 1. */
  weight: number;
  role?: "intervention" | "problem" | "population" | "modifier";
}

export interface Meaning extends Standing {
  english: string[];
}

/**
 * Each file maps `spanish|variants` to `english|synonyms`; no English means "not a term".
 * Where two files hold one form, the earlier wins.
 */
export const SUBJECTS: [Record<string, string>, Standing][] = [
  [drugs, { weight: 1, role: "intervention" }],
  [peruRemedies, { weight: 1, role: "intervention" }],
  [peruProblems, { weight: 0.9, role: "problem" }],
  [infections, { weight: 0.9, role: "problem" }],
  [conditions, { weight: 0.9, role: "problem" }],
  [procedures, { weight: 0.9, role: "intervention" }],
  [examinations, { weight: 0.8 }],
  [symptoms, { weight: 0.7 }],
  [biology, { weight: 0.6 }],
  [foods, { weight: 0.55 }],
  [populations, { weight: 0.5, role: "population" }],
  [outcomes, { weight: 0.5 }],
  [anatomy, { weight: 0.45 }],
  [modifiers, { weight: 0.3, role: "modifier" }],
  [qualifiers, { weight: 0.3 }],
  [studyWords, { weight: 0.1 }],
];
