import { foldText } from "@sustento/shared";

const WORD = /[\p{L}\p{N}]+(?:[-.'][\p{L}\p{N}]+)*/gu;
const OPERATORS = new Set(["and", "or", "not"]);

/** Lower-case words only, so that nothing in a term reads as an operator, a tag or a wildcard. */
export function plainWords(term: string): string[] {
  const words = foldText(term).replaceAll("’", "'").match(WORD) ?? [];
  return words.filter((word) => !OPERATORS.has(word));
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
