import { isStopWord, lookUpEnglish } from "../glossary/entries";
import { readTerms } from "../glossary/read-terms";
import { stemsOf, wordsOf } from "../glossary/stems";
import { privateWords } from "./private-words";

const MOST_WORDS = 6;
const LONGEST_TERM = 60;
const NOT_A_TERM = /[¿?¡!@•]|\d{4}|\d\d\D\d\d\D\d|\d.year/;
const SPANISH_GRAMMAR = /\b(?:el|la|los|las|del|en|con|para|por|que|una|es|se|mi)\s|\s(?:de|y)\s/;

function screenTerm(term: string, asked: string, secrets: Set<string>): string[] {
  if (term.length > LONGEST_TERM) return [];
  const words = wordsOf(term);
  const phrase = words.join(" ");
  const tidy = term
    .toLowerCase()
    .replace(/[^\p{L}\p{N}'-]+/gu, " ")
    .trim();
  if (stemsOf(term).some((stem) => secrets.has(stem))) return [];
  if (lookUpEnglish(term)) return [tidy];
  if (NOT_A_TERM.test(term) || !/[a-z]\w/.test(phrase)) return [];
  if (words.length > MOST_WORDS || words.every(isStopWord)) return [];

  const isEchoed = asked.includes(` ${phrase} `);
  if (!isEchoed && !SPANISH_GRAMMAR.test(tidy)) return [tidy];
  const { terms } = readTerms(term);
  const [translated, ...others] = terms.filter(({ spanish }) => !lookUpEnglish(spanish));
  if (translated) return others.length === 0 && terms.length === 1 ? translated.english : [];
  // A new drug or a species reads the same in both languages.
  return words.length <= 2 && !words.some(isStopWord) ? [tidy] : [];
}

/** A model's concepts as they may be sent: in English, and neither sentences nor anyone's details. */
export function screenTerms(concepts: string[][], question: string): string[][] {
  const asked = ` ${wordsOf(question).join(" ")} `;
  const secrets = new Set(privateWords(question).flatMap(stemsOf));
  return concepts
    .map((synonyms) => synonyms.flatMap((term) => screenTerm(term, asked, secrets)))
    .filter((synonyms) => synonyms.length > 0);
}
