import { foldText } from "@sustento/shared";

const WORD = /[\p{L}\p{N}]+(?:[-.'][\p{L}\p{N}]+)*/gu;

/** Lower-case words only, so that nothing in a term reads as a tag, a wildcard or a bracket. */
export function plainWords(term: string): string[] {
  return foldText(term).replaceAll("’", "'").match(WORD) ?? [];
}

/** Rewrites each synonym as its words, leaving out repeats and whatever ends up empty. */
export function plainConcepts(concepts: string[][], wordsOf = plainWords): string[][] {
  return concepts
    .map((synonyms) => synonyms.map((term) => wordsOf(term).join(" ")).filter(Boolean))
    .map((synonyms) => [...new Set(synonyms)])
    .filter((synonyms) => synonyms.length > 0);
}

export function anyOf(clauses: string[]): string {
  return `(${clauses.join(" OR ")})`;
}
