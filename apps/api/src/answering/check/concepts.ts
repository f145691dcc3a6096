import { readTerms } from "../glossary/read-terms";
import { stemsOf, wordsOf } from "../glossary/stems";
import resultWords from "./result-words.json";

/** Something that a Spanish sentence speaks of. */
export interface Concept {
  spanish: string;
  english: string[];
  /** The stems of each way to say it. */
  wordings: string[][];
  /** The glossary's: 1 for a drug, down to 0.1 for an everyday word. */
  weight: number;
  /** A word that reports a result, such as "redujo", and not what the result is about. */
  isReport: boolean;
}

const UNKNOWN_WEIGHT = 0.4;
const REPORT_WEIGHT = 0.15;
const REPORTS = new Map(
  Object.entries(resultWords).flatMap(([spanish, english]) =>
    wordsOf(spanish).map((word) => [word, english.split("|")] as const),
  ),
);

function concept(spanish: string, english: string[], weight: number, isReport = false): Concept {
  return { spanish, english, wordings: [...english, spanish].map(stemsOf), weight, isReport };
}

export function conceptsOf(sentence: string): Concept[] {
  const { terms, unknownWords } = readTerms(sentence);
  const subjects = [
    ...terms.map((term) => concept(term.spanish, term.english, term.weight)),
    ...[...new Set(unknownWords)].map((word) => concept(word, [], UNKNOWN_WEIGHT)),
  ].filter(({ spanish }) => !REPORTS.has(wordsOf(spanish).join(" ")));
  const taken = subjects.flatMap(({ spanish }) => wordsOf(spanish));
  const reports = [...new Set(wordsOf(sentence))].flatMap((word) => {
    const english = REPORTS.get(word);
    return english && !taken.includes(word) ? concept(word, english, REPORT_WEIGHT, true) : [];
  });
  return [...subjects, ...reports];
}

/** Equal but for a short ending, which still tells prednisone from prednisolone. */
export function isSameStem(a: string, b: string): boolean {
  const shared = Math.max(5, a.length - 2, b.length - 2);
  return a === b || (a.length >= shared && b.startsWith(a.slice(0, shared)));
}

export function hasStem(stems: string[], wanted: string): boolean {
  return stems.some((stem) => isSameStem(wanted, stem));
}

/** How much of a concept's closest wording is among `stems`, from 0 to 1. */
export function presence({ wordings }: Concept, stems: string[]): number {
  const shares = wordings.map(
    (wording) => wording.filter((stem) => hasStem(stems, stem)).length / (wording.length || 1),
  );
  return Math.max(...shares);
}

/** How much of what `concepts` say is among `stems`, from 0 to 1. */
export function coverage(concepts: Concept[], stems: string[]): number {
  const total = concepts.reduce((sum, { weight }) => sum + weight, 0);
  const found = concepts.reduce((sum, each) => sum + each.weight * presence(each, stems), 0);
  return total > 0 ? found / total : 0;
}
