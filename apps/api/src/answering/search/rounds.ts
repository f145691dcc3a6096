import { facetsOf, narrowsSearch, type Concept } from "../plan/concept";

const MOST_REQUIRED = 4;
const MOST_IN_GROUP = 14;

const termsOf = (concepts: Concept[]): string[] =>
  [...new Set(concepts.flatMap(({ terms }) => terms))].slice(0, MOST_IN_GROUP);

/** What the first search asks of every paper. */
function requiredConcepts(concepts: Concept[]): Concept[] {
  const narrowing = concepts.filter(narrowsSearch);
  return (narrowing.length > 0 ? narrowing : concepts).slice(0, MOST_REQUIRED);
}

/** The first search as the reader sees it: "subclinical hypothyroidism" implies "hypothyroidism". */
export function shownTerms(concepts: Concept[]): string[][] {
  const groups = requiredConcepts(concepts).map(({ terms }) => terms);
  return groups.filter(([name]) => !groups.some(([other]) => other?.endsWith(` ${name}`)));
}

// Neither database has optional words. A group that repeats a required one excludes nothing,
// yet its other words count towards relevance.
function steered(groups: Concept[][], all: Concept[]): string[][] {
  const required = groups.map(termsOf);
  const optional = all.filter((concept) => !groups.flat().includes(concept));
  const hints = termsOf(optional.map((hint) => ({ ...hint, terms: hint.terms.slice(0, 2) })));
  if (hints.length === 0) return required;
  return [...required, [...new Set([...(required[0] ?? []), ...hints])]];
}

/** Up to three searches: every concept, then the question's two main sides, then either side. */
export function searchRounds(concepts: Concept[]): string[][][] {
  const everything = requiredConcepts(concepts).map((concept) => [concept]);
  const facets = facetsOf(concepts);
  const sides = (facets.length > 1 ? facets : everything).slice(0, 2);
  return [
    everything,
    ...(everything.length > 2 ? [sides] : []),
    ...(everything.length > 1 ? [[sides.flat()]] : []),
  ].map((groups) => steered(groups, concepts));
}
