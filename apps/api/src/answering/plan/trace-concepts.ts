import { lookUpEnglish } from "../glossary/entries";
import type { Reading } from "../glossary/read-terms";
import { stemsOf, wordsOf } from "../glossary/stems";
import { ASIDE, holds, isDrug, narrowsSearch, type Concept } from "./concept";

const MOST_PROPOSED = 6;
const MOST_SYNONYMS = 4;

const spelling = (term: string): string => stemsOf(term).join(" ");

export function sharesTerm(some: string[], others: string[]): boolean {
  const spellings = new Set(some.map(spelling));
  return others.some((term) => spellings.has(spelling(term)));
}

/** The question's translated terms, and its long words, which English often shares. */
function cuesOf({ terms, unknownWords }: Reading): string[] {
  const telling = terms.filter(({ weight }) => weight >= ASIDE);
  const words = [...telling.flatMap(({ spanish }) => wordsOf(spanish)), ...unknownWords];
  return [...telling.flatMap(({ english }) => english), ...words.filter((word) => word.length > 6)];
}

/** A glossary concept with the model's synonyms, but for those that name something not asked. */
function enriched(concept: Concept, own: Concept, cues: string[]): Concept {
  const added = own.terms.filter((term) => {
    const known = lookUpEnglish(term);
    const isAnother =
      known && (known.role !== concept.role || !narrowsSearch(known) || isDrug(known));
    return !sharesTerm(concept.terms, [term]) && (!isAnother || holds([term], cues));
  });
  // What the model picks is neither a patient's history nor a guess at a spelling after all.
  const weight = Math.max(concept.weight, (lookUpEnglish(concept.terms[0] ?? "") ?? own).weight);
  return { ...concept, weight, terms: [...concept.terms, ...added] };
}

function asProposed(terms: string[], position: number): Concept {
  const known = lookUpEnglish(terms[0] ?? "");
  return { terms, role: known?.role, weight: known?.weight ?? (position < 2 ? 0.9 : 0.5) };
}

/** A drug and its disease listed as synonyms would match papers about only one of them. */
function mixesKinds(synonyms: string[], known: Concept[]): boolean {
  const [first = [], ...rest] = synonyms
    .map((term) =>
      known.filter((concept) => narrowsSearch(concept) && holds([term], concept.terms)),
    )
    .filter((named) => named.length > 0)
    .map((named) => named.map((concept) => concept.role ?? concept));
  return rest.some((kinds) => !kinds.some((kind) => first.includes(kind)));
}

/** The model's concepts in its order, and those of them that the glossary cannot trace to the question. */
export function traceConcepts(
  proposed: string[][],
  known: Concept[],
  reading: Reading,
): { planned: Concept[]; untraced: Concept[] } {
  const cues = cuesOf(reading);
  const planned: Concept[] = [];
  const untraced: Concept[] = [];
  for (const [position, listed] of proposed.slice(0, MOST_PROPOSED).entries()) {
    const synonyms = [...new Set(listed)].slice(0, MOST_SYNONYMS);
    const isThis = ({ terms }: Concept): boolean => sharesTerm(terms, synonyms);
    if (mixesKinds(synonyms, known) || planned.some(isThis)) continue;

    const own = asProposed(synonyms, position);
    const same = known.find(isThis);
    const part = known.find((concept) => narrowsSearch(concept) && holds(synonyms, concept.terms));
    if (same) planned.push(enriched(same, own, cues));
    else if (part)
      planned.push({ ...own, role: part.role, weight: Math.max(own.weight, part.weight) });
    else {
      planned.push(own);
      if (!holds(synonyms, cues) && !holds(cues, synonyms)) untraced.push(own);
    }
  }
  return { planned, untraced };
}
