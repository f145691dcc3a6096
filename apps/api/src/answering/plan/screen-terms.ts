import { isStopWord, lookUpEnglish } from "../glossary/entries";
import { readTerms } from "../glossary/read-terms";
import { stemsOf, wordsOf } from "../glossary/stems";
import { privateWords } from "./private-words";

const MOST_READ = 12;
const MOST_WORDS = 6;
const LONGEST_TERM = 60;
const NOT_A_TERM = /[¿?¡!@•]|\d{4}|\d\d\D\d\d\D\d|\d.year/;
/** A small model may answer with the words of its instructions. */
const FROM_THE_PROMPT =
  /^(?:(?:term|synonym|concept|string|pubmed|search|glossary|question|english|json|biomedicine)s?[ \d]*)+$/;
const SPANISH_GRAMMAR = /\b(?:el|la|los|las|del|en|con|para|por|que|una|es|se|mi)\s|\s(?:de|y)\s/;

function isSpanish(term: string): boolean {
  return readTerms(term).terms.some(
    ({ spanish, english }) => !english.includes(spanish) && !lookUpEnglish(spanish),
  );
}

function isSendable(term: string, secrets: Set<string>): boolean {
  if (stemsOf(term).some((stem) => secrets.has(stem)) || FROM_THE_PROMPT.test(term)) return false;
  const isTerm = !NOT_A_TERM.test(term) && /[a-z]\w/.test(term);
  return Boolean(lookUpEnglish(term)) || (isTerm && wordsOf(term).length <= MOST_WORDS);
}

const tidy = (term: string): string => term.replace(/[^\p{L}\p{N}'-]+/gu, " ").trim();

/** A model's concepts as they may be sent: in English, and neither sentences nor anyone's details. */
export function screenTerms(concepts: string[][], question: string): string[][] {
  const asked = ` ${wordsOf(question).join(" ")} `;
  const secrets = new Set(privateWords(question).flatMap(stemsOf));
  const sendable = concepts.slice(0, MOST_READ).map((synonyms) =>
    synonyms
      .slice(0, MOST_READ)
      .map((term) => term.toLowerCase())
      .filter((term) => term.length <= LONGEST_TERM && isSendable(term, secrets))
      .map(tidy),
  );

  // A new drug or a species reads the same in both languages, so a word or two may be copied from
  // the question, though not by a model that also copies what it should translate.
  const isCopied = (term: string): boolean =>
    !lookUpEnglish(term) && asked.includes(` ${wordsOf(term).join(" ")} `);
  const echoes = sendable.some(([term = ""]) => isCopied(term) && isSpanish(term));
  const isEnglish = (term: string): boolean => {
    const words = wordsOf(term);
    if (!isCopied(term)) return !SPANISH_GRAMMAR.test(term) && !words.every(isStopWord);
    return !echoes && !isSpanish(term) && term.split(" ").length <= 2 && !words.some(isStopWord);
  };
  return sendable.map((synonyms) => synonyms.filter(isEnglish)).filter(({ length }) => length > 0);
}
