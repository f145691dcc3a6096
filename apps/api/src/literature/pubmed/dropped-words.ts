import type { Hits } from "./read-replies";
import { pubMedWords } from "./write-query";

interface Understood {
  /** Each concept's synonyms that PubMed searched for in full. */
  concepts: string[][];
  /** It searched for what remained of some synonym: "therapy", out of "unknownumab therapy". */
  widened: boolean;
}

/** PubMed drops the words that it does not know and returns the hits of whatever is left. */
export function understoodOf(concepts: string[][], hits: Hits): Understood {
  const unknown = hits.unknown.map((phrase) => pubMedWords(phrase).join(" "));
  const ignored = new Set(hits.ignored.flatMap(pubMedWords));
  const lostWords = (term: string): boolean =>
    unknown.some((phrase) => ` ${term} `.includes(` ${phrase} `));
  const vanished = (term: string): boolean =>
    unknown.includes(term) ||
    term.split(" ").every((word) => ignored.has(word) || unknown.includes(word));
  return {
    concepts: concepts.map((terms) => terms.filter((term) => !lostWords(term) && !vanished(term))),
    widened: concepts.flat().some((term) => lostWords(term) && !vanished(term)),
  };
}
