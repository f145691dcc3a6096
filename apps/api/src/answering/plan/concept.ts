export interface Concept {
  /** English synonyms. */
  terms: string[];
  /** How much a paper's relevance depends on it, from 0 to 1. */
  weight: number;
}

/** A drug, condition, procedure or symptom: enough to be what a question is about. */
export const isTopic = ({ weight }: { weight: number }): boolean => weight >= 0.6;

/** A topic, population or outcome. Lesser words, such as "efficacy", only order the results. */
export const narrowsSearch = ({ weight }: { weight: number }): boolean => weight >= 0.4;

export function heaviestFirst<Item extends { weight: number }>(items: Item[]): Item[] {
  return items.toSorted((a, b) => b.weight - a.weight);
}
