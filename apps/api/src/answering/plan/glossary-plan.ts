import type { Reading, Term } from "../glossary/read-terms";
import { byImportance, isTopic, narrowsSearch, type Concept } from "./concept";

const COMPOUND_WEIGHT = 0.5;

/** "Hipotiroidismo subclínico" adds "subclinical hypothyroidism" to "hypothyroidism". */
export function toConcept({ english, weight, role, follows }: Term): Concept {
  if (role !== "modifier" || !follows || !isTopic(follows)) return { terms: english, weight, role };
  const heads = follows.english.slice(0, 2);
  const terms = heads.map((head) => `${english[0]} ${head}`);
  return { terms, weight: COMPOUND_WEIGHT };
}

/** The glossary's own plan; empty unless it knows what the question is about. */
export function glossaryPlan({ terms, unknownWords }: Reading): Concept[] {
  const isUnderstood =
    terms.some(isTopic) || terms.filter(narrowsSearch).length > 2 * unknownWords.length;
  return isUnderstood ? byImportance(terms.map(toConcept)) : [];
}
