import { lookUpEnglish } from "../glossary/entries";
import type { Reading } from "../glossary/read-terms";
import { stemsOf, wordsOf } from "../glossary/stems";
import {
  byImportance,
  heaviestFirst,
  holds,
  isTopic,
  narrowsSearch,
  type Concept,
} from "./concept";
import { toConcept } from "./glossary-plan";

const MOST_PROPOSED = 6;
const MOST_SYNONYMS = 4;
/** Asked for at first, and the first to go when the search is broadened. */
const DOUBTFUL = 0.4;
/** Only orders the results. */
const ASIDE = 0.3;

const spelling = (term: string): string => stemsOf(term).join(" ");

function sharesTerm(some: string[], others: string[]): boolean {
  const spellings = new Set(some.map(spelling));
  return others.some((term) => spellings.has(spelling(term)));
}

function capped(concept: Concept, weight: number): Concept {
  return { ...concept, weight: Math.min(concept.weight, weight) };
}

/** A glossary concept with the model's synonyms, but for those that are another kind of thing. */
function enriched(concept: Concept, synonyms: string[]): Concept {
  const alike = synonyms.filter((term) => {
    const known = lookUpEnglish(term);
    const isOtherKind = known && (known.role !== concept.role || !narrowsSearch(known));
    return !isOtherKind || holds([term], concept.terms);
  });
  const added = alike.filter((term) => !sharesTerm(concept.terms, [term]));
  return { ...concept, terms: [...concept.terms, ...added] };
}

function asProposed(terms: string[], position: number): Concept {
  const known = lookUpEnglish(terms[0] ?? "");
  return { terms, role: known?.role, weight: known?.weight ?? (position < 2 ? 0.9 : 0.5) };
}

/** The question's translated terms, and its long words, which English often shares. */
function cuesOf({ terms, unknownWords }: Reading): string[] {
  const telling = terms.filter(({ weight }) => weight >= ASIDE);
  const words = [...telling.flatMap(({ spanish }) => wordsOf(spanish)), ...unknownWords];
  return [...telling.flatMap(({ english }) => english), ...words.filter((word) => word.length > 6)];
}

/** The model's concepts: those that the glossary can trace to the question, and the others. */
function trace(
  proposed: string[][],
  known: Concept[],
  cues: string[],
): { traced: Concept[]; others: Concept[] } {
  const traced: Concept[] = [];
  const others: Concept[] = [];
  for (const [position, listed] of proposed.slice(0, MOST_PROPOSED).entries()) {
    const synonyms = [...new Set(listed)].slice(0, MOST_SYNONYMS);
    const [same, ...alsoSame] = known.filter(({ terms }) => sharesTerm(terms, synonyms));
    // A drug and its disease listed as synonyms would match papers about only one of them.
    const isMixed = alsoSame.some(({ role, terms }) =>
      role ? role !== same?.role : !holds(terms, same?.terms ?? []),
    );
    if (isMixed || [...traced, ...others].some(({ terms }) => sharesTerm(terms, synonyms)))
      continue;

    const own = asProposed(synonyms, position);
    const part = known.find((concept) => narrowsSearch(concept) && holds(synonyms, concept.terms));
    if (same) traced.push(enriched(same, synonyms));
    else if (part)
      traced.push({ ...part, terms: synonyms, weight: Math.max(own.weight, part.weight) });
    else if (holds(synonyms, cues) || holds(cues, synonyms)) traced.push(own);
    else others.push(own);
  }
  return { traced, others };
}

/** The model's plan, corrected and completed by the glossary's reading of the question. */
export function combinePlans(proposed: string[][], reading: Reading): Concept[] {
  const known = heaviestFirst(reading.terms.map(toConcept));
  const { traced, others } = trace(proposed, known, cuesOf(reading));
  const omitted = known.filter(
    (concept) => !traced.some(({ terms }) => sharesTerm(terms, concept.terms)),
  );
  const isImplied = (concept: Concept): boolean =>
    traced.some(({ terms }) => holds(terms, concept.terms));

  // Each word that the glossary lacks accounts for one concept. Any more were inferred or made up,
  // or, where the model missed a topic, are its mistranslation.
  const accounted = known.some(isTopic) ? reading.unknownWords.length : others.length;
  const missedATopic = omitted.some((concept) => isTopic(concept) && !isImplied(concept));
  return byImportance([
    ...traced,
    ...omitted.map((concept) => (isImplied(concept) ? capped(concept, ASIDE) : concept)),
    ...others.slice(0, accounted),
    ...others.slice(accounted).map((concept) => capped(concept, missedATopic ? ASIDE : DOUBTFUL)),
  ]);
}
