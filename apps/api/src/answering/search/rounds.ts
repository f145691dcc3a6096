import { isTopic, narrowsSearch, type Concept } from "../plan/concept";

const MOST_REQUIRED = 4;
const MOST_OPTIONAL_TERMS = 10;

const termsOf = (concepts: Concept[]): string[] => concepts.flatMap(({ terms }) => terms);

/** What the first search asks of every paper. */
export function requiredConcepts(concepts: Concept[]): Concept[] {
  const narrowing = concepts.filter(narrowsSearch);
  return (narrowing.length > 0 ? narrowing : concepts).slice(0, MOST_REQUIRED);
}

// Neither database has optional words. A group that repeats a required one excludes nothing,
// yet its other words count towards relevance.
function steered(groups: string[][], optional: Concept[]): string[][] {
  const hints = optional.flatMap(({ terms }) => terms.slice(0, 2)).slice(0, MOST_OPTIONAL_TERMS);
  if (hints.length === 0) return groups;
  return [...groups, [...new Set([...(groups[0] ?? []), ...hints])]];
}

/** Up to three searches, each broader than the one before. */
export function searchRounds(concepts: Concept[]): string[][][] {
  const required = requiredConcepts(concepts);
  const requiring = (count: number): string[][] =>
    steered(
      concepts.slice(0, count).map(({ terms }) => terms),
      concepts.slice(count),
    );
  if (required.length === 1) return [requiring(1)];
  if (required.length === 2) return [requiring(2), requiring(1)];

  const leading = required.slice(0, 3);
  const anyTwo = leading.map((spared) => termsOf(leading.filter((other) => other !== spared)));
  const broadest = leading.every(isTopic) ? steered(anyTwo, concepts.slice(3)) : requiring(1);
  return [requiring(required.length), requiring(2), broadest];
}
