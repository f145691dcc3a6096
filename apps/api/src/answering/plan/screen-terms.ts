import { maskIdentifiers } from "@sustento/shared";
import { isStopWord, lookUpEnglish } from "../glossary/entries";
import { readTerms } from "../glossary/read-terms";
import { wordsOf } from "../glossary/stems";

const MOST_WORDS = 6;
const LONGEST_TERM = 60;
const NOT_A_TERM = /[¿?¡!@•]|\d{4}|\d{2,}\D\d{2,}\D\d/;
const SPANISH_GRAMMAR = /\b(el|la|los|las|del|en|con|para|por|que|una|es|se|mi|y)\s/;
const EPONYM_LEAD =
  "(?:s[ií]ndrome|enfermedad|signo|escala|criterios?|maniobra|prueba|test|score|[ií]ndice|clasificaci[oó]n|t[eé]cnica|m[eé]todo|estudio|ensayo)(?: del?)? ";

/** Words of the question that may be someone's: the masked ones, and unexplained proper nouns. */
export function privateWords(question: string): Set<string> {
  const masked = maskIdentifiers(question);
  const shown = new Set(wordsOf(masked));
  const properNouns = readTerms(masked).unknownWords.filter(
    (word) => /^\p{Lu}\p{Ll}+$/u.test(word) && !new RegExp(EPONYM_LEAD + word, "i").test(masked),
  );
  return new Set([
    ...wordsOf(question).filter((word) => !shown.has(word) && !isStopWord(word)),
    ...properNouns.flatMap(wordsOf),
  ]);
}

/** A model's term as it may be sent: in English, and neither a sentence nor anyone's details. */
export function screenTerm(term: string, question: string, secrets: Set<string>): string[] {
  const words = wordsOf(term);
  const phrase = words.join(" ");
  const tidy = term
    .toLowerCase()
    .replace(/[^\p{L}\p{N}'-]+/gu, " ")
    .trim();
  if (NOT_A_TERM.test(term) || !/[a-z]/.test(phrase)) return [];
  if (lookUpEnglish(term)) return [tidy];
  if (words.length > MOST_WORDS || phrase.length > LONGEST_TERM) return [];
  if (words.some((word) => secrets.has(word)) || words.every(isStopWord)) return [];

  const asked = wordsOf(question).join(" ");
  if (!` ${asked} `.includes(` ${phrase} `) && !SPANISH_GRAMMAR.test(phrase)) return [tidy];
  const [only, ...others] = readTerms(term).terms;
  if (only) return others.length === 0 ? only.english : [];
  // A new drug or a species reads the same in both languages.
  return words.length <= 2 && !words.some(isStopWord) ? [tidy] : [];
}
