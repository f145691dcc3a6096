import { lookUpEnglish } from "../glossary/entries";
import type { Reading } from "../glossary/read-terms";
import {
  ASIDE,
  byImportance,
  DOUBTFUL,
  heaviestFirst,
  holds,
  isDrug,
  isTopic,
  type Concept,
} from "./concept";
import { glossaryPlan, toConcept } from "./glossary-plan";
import { sharesTerm, traceConcepts } from "./trace-concepts";

function capped(concept: Concept, weight: number): Concept {
  return { ...concept, weight: Math.min(concept.weight, weight) };
}

/** Spelled by rule, since the glossary lacks the word: it may not be English at all. */
const isGuessed = ({ terms }: Concept): boolean => !terms.some(lookUpEnglish);

/**
 * Pairs each topic that the model left out with the one that it put in its place. Either may be the
 * misreading, except of a drug that the glossary lists.
 */
function rivalsOf(untraced: Concept[], missed: Concept[]): Map<Concept, Concept> {
  const open = new Set(missed.filter((ours) => !isDrug(ours) || isGuessed(ours)));
  const rivals = new Map<Concept, Concept>();
  for (const theirs of untraced.filter(isTopic)) {
    const ours = [...open].find(({ role }) => !theirs.role || role === theirs.role);
    if (ours && open.delete(ours)) rivals.set(theirs, ours);
  }
  return rivals;
}

/** The model's plan, checked and completed by the glossary's reading of the question. */
export function combinePlans(proposed: string[][], reading: Reading): Concept[] {
  const known = heaviestFirst(reading.terms.map(toConcept));
  const { planned, untraced } = traceConcepts(proposed, known, reading);
  const traced = planned.filter((concept) => !untraced.includes(concept));
  const omitted = known.filter(
    (concept) => !traced.some(({ terms }) => sharesTerm(terms, concept.terms)),
  );
  const isImplied = (concept: Concept): boolean =>
    traced.some(({ terms }) => holds(terms, concept.terms));
  const missed = omitted.filter((concept) => isTopic(concept) && !isImplied(concept));

  // A model that names two topics and leaves several out has picked the question out of a case
  // note, or has named the disease that a list of signs describes.
  const picked = (missed.length > 2 ? planned : traced).filter(isTopic);
  if (picked.length > 1 && missed.length > 1) {
    return byImportance([...planned, ...omitted.map((concept) => capped(concept, ASIDE))]);
  }
  if (traced.length === 0 && missed.filter((concept) => !isGuessed(concept)).length > 1) {
    return glossaryPlan(reading);
  }

  // An untraced concept may translate a word that the glossary lacks, or reads otherwise: then both
  // readings are sought. If neither, it was inferred or made up.
  const rivals = rivalsOf(
    untraced.filter(({ terms }) => !holds(terms, reading.unknownWords)),
    missed,
  );
  function weighed(concept: Concept): Concept {
    const rival = rivals.get(concept);
    if (rival) return { ...rival, terms: [...concept.terms, ...rival.terms] };
    // An everyday word, such as "dog", may be the very subject.
    if (planned.indexOf(concept) < 2 && concept.weight === ASIDE)
      return { ...concept, weight: DOUBTFUL };
    if (traced.includes(concept) || !known.some(isTopic)) return concept;
    const isAccountedFor = untraced.indexOf(concept) < reading.unknownWords.length;
    if (missed.length > rivals.size) return capped(concept, isAccountedFor ? DOUBTFUL : ASIDE);
    return isAccountedFor ? concept : capped(concept, DOUBTFUL);
  }

  // "Elevada" after a noun makes a term that no abstract may use, and a full plan did without it.
  const isCoined = (concept: Concept): boolean =>
    planned.filter(isTopic).length > 1 && !isTopic(concept) && isGuessed(concept);
  const added = omitted
    .filter((concept) => ![...rivals.values()].includes(concept))
    .map((concept) => (isImplied(concept) || isCoined(concept) ? capped(concept, ASIDE) : concept));
  return byImportance([...planned.map(weighed), ...added]);
}
