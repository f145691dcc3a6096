import { stemsOf } from "../glossary/stems";
import type { Concept } from "../plan/concept";
import type { Candidate } from "./merge-hits";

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

/** A broadened search's paper must speak of more than one of the question's concepts. */
export function staysOnTopic(candidate: Candidate, required: Concept[]): boolean {
  const body = bodyOf(candidate);
  return required.filter((concept) => presence(concept, body) >= 0.2).length >= 2;
}
