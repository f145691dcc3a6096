import type { Reading } from "../glossary/read-terms";
import {
  ASIDE,
  byImportance,
  DOUBTFUL,
  heaviestFirst,
  holds,
  isTopic,
  type Concept,
} from "./concept";
import { glossaryPlan, toConcept } from "./glossary-plan";
import { sharesTerm, traceConcepts } from "./trace-concepts";

function capped(concept: Concept, weight: number): Concept {
  return { ...concept, weight: Math.min(concept.weight, weight) };
}

/** The model's plan, corrected and completed by the glossary's reading of the question. */
export function combinePlans(proposed: string[][], reading: Reading): Concept[] {
  const known = heaviestFirst(reading.terms.map(toConcept));
  const { traced, others } = traceConcepts(proposed, known, reading);
  const omitted = known.filter(
    (concept) => !traced.some(({ terms }) => sharesTerm(terms, concept.terms)),
  );
  const isImplied = (concept: Concept): boolean =>
    traced.some(({ terms }) => holds(terms, concept.terms));
  const missed = omitted.filter((concept) => isTopic(concept) && !isImplied(concept));
  if (traced.length === 0 && missed.length > 1) return glossaryPlan(reading);

  // A model that found two topics and left several out has picked the question out of a case note.
  const isSelective = traced.filter(isTopic).length > 1 && missed.length > 1;
  const isBackground = (concept: Concept): boolean =>
    isImplied(concept) || (isSelective && missed.includes(concept));

  // An untraced concept may translate a word that the glossary lacks. Otherwise it was inferred or
  // made up or, where the model missed a topic, is that topic's mistranslation.
  function weighed(concept: Concept, position: number): Concept {
    if (!known.some(isTopic)) return concept;
    const isAccountedFor = position < reading.unknownWords.length;
    if (missed.length > 0) return capped(concept, isAccountedFor ? DOUBTFUL : ASIDE);
    return isAccountedFor ? concept : capped(concept, DOUBTFUL);
  }

  return byImportance([
    ...traced,
    ...omitted.map((concept) => (isBackground(concept) ? capped(concept, ASIDE) : concept)),
    ...others.map(weighed),
  ]);
}
