import { lookUpEnglish } from "../glossary/entries";
import type { Reading, Term } from "../glossary/read-terms";
import { stemsOf } from "../glossary/stems";
import { heaviestFirst, isTopic, type Concept } from "./concept";

const MOST_SYNONYMS = 5;
const MOST_PROPOSED = 6;
/** Asked for at first, and the first to go when the search is broadened. */
const UNFOUNDED_WEIGHT = 0.4;

const spelling = (term: string): string => stemsOf(term).join(" ");

function sharesTerm(some: string[], others: string[]): boolean {
  const spellings = new Set(some.map(spelling));
  return others.some((term) => spellings.has(spelling(term)));
}

function holds(wholes: string[], parts: string[]): boolean {
  return wholes
    .map(stemsOf)
    .some((whole) => parts.some((part) => stemsOf(part).every((stem) => whole.includes(stem))));
}

const toConcept = ({ english, weight }: Term): Concept => ({ terms: english, weight });

/** The glossary's own plan; empty unless it knows what the question is about. */
export function glossaryPlan({ terms }: Reading): Concept[] {
  return terms.some(isTopic) ? heaviestFirst(terms.map(toConcept)) : [];
}

/**
 * The model's concepts, with the glossary's synonyms and whatever the model left out. A concept
 * that the glossary cannot trace to the question leads only if some unknown word can account for it.
 */
export function combinePlans(proposed: string[][], reading: Reading): Concept[] {
  const concepts: Concept[] = [];
  let unexplained = reading.terms.some(isTopic) ? reading.unknownWords.length : Infinity;

  for (const [position, synonyms] of proposed.slice(0, MOST_PROPOSED).entries()) {
    if (concepts.some(({ terms }) => sharesTerm(terms, synonyms))) continue;
    const [same, ...alsoSame] = reading.terms.filter((term) => sharesTerm(term.english, synonyms));
    // Different things listed as synonyms would match papers about only one of them.
    if (alsoSame.length > 0) continue;
    const terms = [...new Set([...synonyms.slice(0, 3), ...(same?.english ?? [])])];
    const isTraced = reading.terms.some(
      ({ english }) => holds(synonyms, english) || holds(english, synonyms),
    );
    const usual = lookUpEnglish(synonyms[0] ?? "")?.weight ?? Math.max(1 - 0.1 * position, 0.6);
    const isFounded = isTraced || unexplained-- > 0;
    concepts.push({
      terms: terms.slice(0, MOST_SYNONYMS),
      weight: same?.weight ?? (isFounded ? usual : Math.min(usual, UNFOUNDED_WEIGHT)),
    });
  }

  const missing = reading.terms.filter(
    ({ english }) => !concepts.some(({ terms }) => sharesTerm(terms, english)),
  );
  return heaviestFirst([...concepts, ...missing.map(toConcept)]);
}
