import { stemsOf } from "../glossary/stems";
import { DOUBTFUL, facetsOf, isTopic, type Concept } from "../plan/concept";
import { searchRounds } from "../search/rounds";
import type { Candidate } from "./merge-hits";

/** The `presence` of a term with two of its three words, and with one of its two. */
const MOST_WORDS = 0.3;
const HALF_THE_WORDS = 0.2;

const stemmed = (text: string): string => ` ${stemsOf(text).join(" ")} `;

function bodyOf({ paper, hits }: Candidate): string {
  const headings = new Set(hits.flatMap((hit) => hit.record.meshTerms));
  return stemmed([paper.title, paper.abstract, ...headings].join(" "));
}

/** 1 for a synonym word for word, less for its words apart, and little for only some of them. */
function presence({ terms }: Concept, text: string): number {
  const scores = terms.map((term) => {
    if (text.includes(stemmed(term))) return 1;
    const stems = stemsOf(term);
    return 0.8 * (stems.filter((stem) => text.includes(` ${stem} `)).length / stems.length) ** 2;
  });
  return Math.max(...scores);
}

/** How much of the question a paper covers, from 0 to 1; its title says what it is about. */
export function coverage(candidate: Candidate, concepts: Concept[]): number {
  const title = stemmed(candidate.paper.title);
  const body = bodyOf(candidate);
  let covered = 0;
  let total = 0;
  for (const concept of concepts) {
    covered += concept.weight * (0.6 * presence(concept, body) + 0.4 * presence(concept, title));
    total += concept.weight;
  }
  return covered / total;
}

const isCertain = ({ weight }: Concept): boolean => weight > DOUBTFUL;

/** A broadened search's paper must speak of two of the question's concepts, and of two sides. */
function staysOnTopic(candidate: Candidate, concepts: Concept[]): boolean {
  const body = bodyOf(candidate);
  const present = concepts.filter(
    (concept) => presence(concept, body) >= (isTopic(concept) ? MOST_WORDS : HALF_THE_WORDS),
  );
  return (
    present.filter(isCertain).length >= Math.min(2, concepts.filter(isCertain).length) &&
    facetsOf(present).length >= Math.min(2, facetsOf(concepts).length)
  );
}

/**
 * Every search but the broadest asks for both sides of the question, and its papers may meet them
 * by a synonym or a narrower heading that only the database knows.
 */
export function onTopic(found: Candidate[], concepts: Concept[]): Candidate[] {
  const broadest = Math.max(1, searchRounds(concepts).length - 1);
  return found.filter(
    (one) => one.hits.some(({ round }) => round < broadest) || staysOnTopic(one, concepts),
  );
}

/**
 * An answer needs two sources. So that the only paper on a question is not lost for being alone,
 * it is joined by the closest one on the same drug or disease.
 */
export function accompanied(
  kept: Candidate[],
  found: Candidate[],
  concepts: Concept[],
): Candidate[] {
  if (kept.length !== 1) return kept;
  const topics = concepts.slice(0, 2).filter(isTopic);
  const closest = found
    .filter((one) => !kept.includes(one))
    .filter((one) => topics.some((topic) => presence(topic, bodyOf(one)) === 1))
    .sort((a, b) => coverage(b, concepts) - coverage(a, concepts));
  return [...kept, ...closest.slice(0, 1)];
}
