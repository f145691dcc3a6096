import { stemsOf } from "../glossary/stems";
import type { Standing } from "../glossary/subjects";

export interface Concept extends Standing {
  /** English synonyms. */
  terms: string[];
}

export const isDrug = ({ weight }: Standing): boolean => weight === 1;

/** A drug, condition, procedure or symptom: enough to be what a question is about. */
export const isTopic = ({ weight }: Standing): boolean => weight >= 0.6;

/** A topic, population or outcome. Lesser words, such as "efficacy", only order the results. */
export const narrowsSearch = ({ weight }: Standing): boolean => weight >= DOUBTFUL;

/** The weight of what is asked for at first, and is the first to go when broadening. */
export const DOUBTFUL = 0.4;
/** The weight of what only orders the results. */
export const ASIDE = 0.3;

export function heaviestFirst<Item extends Standing>(items: Item[]): Item[] {
  return items.toSorted((a, b) => b.weight - a.weight);
}

/** Whether one of `wholes` has every word of one of `parts`. */
export function holds(wholes: string[], parts: string[]): boolean {
  return wholes
    .map(stemsOf)
    .some((whole) => parts.some((part) => stemsOf(part).every((stem) => whole.includes(stem))));
}

/** The sides of a question: its interventions together, its problems together, and each other topic. */
export function facetsOf(concepts: Concept[]): Concept[][] {
  const facets = new Map<unknown, Concept[]>();
  for (const concept of concepts.filter(isTopic)) {
    const key = concept.role ?? concept;
    facets.set(key, [...(facets.get(key) ?? []), concept]);
  }
  return [...facets.values()];
}

/** Heaviest first, except that a list of drugs never crowds out the disease that they are for. */
export function byImportance(concepts: Concept[]): Concept[] {
  const sorted = heaviestFirst(concepts);
  const leaders = facetsOf(sorted)
    .slice(0, 2)
    .flatMap((facet) => facet.slice(0, 1));
  return [...new Set([...leaders, ...sorted])];
}
