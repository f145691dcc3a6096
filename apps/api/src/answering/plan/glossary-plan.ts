import { readTerms, type Reading, type Term } from "../glossary/read-terms";
import { ASIDE, byImportance, isTopic, narrowsSearch, type Concept } from "./concept";

const COMPOUND_WEIGHT = 0.5;
const TOPICS_IN_A_CASE_NOTE = 5;

/** In a case note, a drug or disease that the closing question names outranks the history's. */
export function readQuestion(text: string): Reading {
  const reading = readTerms(text);
  if (reading.terms.filter(isTopic).length < TOPICS_IN_A_CASE_NOTE) return reading;
  const asked = readTerms(text.split(/¿|\. |\n/).at(-1) ?? "").terms.filter(isTopic);
  const isHistory = (term: Term): boolean =>
    isTopic(term) &&
    asked.some(({ role }) => role === term.role) &&
    !asked.some(({ english }) => english[0] === term.english[0]);
  const terms = reading.terms.map((term) => (isHistory(term) ? { ...term, weight: ASIDE } : term));
  return { ...reading, terms };
}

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
