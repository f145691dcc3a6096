import { isStopWord, lookUpEnglish } from "../glossary/entries";
import { readTerms } from "../glossary/read-terms";
import { stemsOf, wordsOf } from "../glossary/stems";
import { privateWords } from "./private-words";

const MOST_READ = 12;
const MOST_WORDS = 6;
const LONGEST_TERM = 60;
const NOT_A_TERM = /[¿?¡!@•]|\d{4}|\d\d\D\d\d\D\d|\d.year(?:s|.old|$)/;
/** A variant, an allele, a trial or a trial drug: `rs12979860`, `hla-b*5701`, `mk-3475`. */
const CODE = /\b(?:rs\d{4,10}|nct\d{8}|[a-z]{1,4}[*-]?\d{4})\b/g;
/** A small model may answer with the words of its instructions. */
const FROM_THE_PROMPT =
  /^(?:(?:term|synonym|concept|string|pubmed|search|glossary|question|english|json|biomedicine)s?[ \d]*)+$/;
const SPANISH_GRAMMAR = /\b(?:el|la|los|las|del|en|con|para|por|que|una|es|se|mi)\s|\s(?:de|y)\s/;
/** English has them too: "torsades de pointes", "Roux en Y". */
const PARTICLES = /(?:^| )(?:de la|de|en y)(?= |$)/g;
const ENGLISH_SPELLING = /\b(?:to|of|and|for|with)\b|(?:ing|ed|tion|apy|ity|ure|ive)\b/;

function isSpanish(term: string): boolean {
  return readTerms(term).terms.some(
    ({ spanish, english }) => !english.includes(spanish) && !lookUpEnglish(spanish),
  );
}

function isSendable(term: string, secrets: Set<string>): boolean {
  const parts = [...stemsOf(term), ...(term.match(/\d{4,}/g) ?? [])];
  if (parts.some((part) => secrets.has(part)) || FROM_THE_PROMPT.test(term)) return false;
  const isTerm = !NOT_A_TERM.test(term.replace(CODE, "")) && /[a-z]\w/.test(term);
  return Boolean(lookUpEnglish(term)) || (isTerm && wordsOf(term).length <= MOST_WORDS);
}

/** Never the whole of a question that was asked in English. */
const isEnglishPhrase = (term: string, asked: string): boolean =>
  ENGLISH_SPELLING.test(term) && wordsOf(term).length < wordsOf(asked).length;

const tidy = (term: string): string => term.replace(/[^\p{L}\p{N}'-]+/gu, " ").trim();

/** A model's concepts as they may be sent: in English, and neither sentences nor anyone's details. */
export function screenTerms(concepts: string[][], question: string): string[][] {
  const asked = ` ${wordsOf(question).join(" ")} `;
  const isCopied = (term: string): boolean =>
    !lookUpEnglish(term) && asked.includes(` ${wordsOf(term).join(" ")} `);
  const read = concepts.slice(0, MOST_READ).map((synonyms) =>
    synonyms
      .slice(0, MOST_READ)
      .filter((term) => term.length <= LONGEST_TERM)
      .map((term) => term.toLowerCase()),
  );
  const translated = read.flat().filter((term) => !isCopied(term));
  const secrets = new Set(privateWords(question, translated).flatMap(stemsOf));
  const sendable = read.map((synonyms) =>
    synonyms.filter((term) => isSendable(term, secrets)).map(tidy),
  );

  // A new drug, a species or an English phrase reads the same in both languages, so it may be copied
  // from the question, though not by a model that also copies what it should translate.
  const echoes = sendable.some(([term = ""]) => isCopied(term) && isSpanish(term));
  const isEnglish = (term: string): boolean => {
    const bare = isSpanish(term) ? term : term.replace(PARTICLES, "");
    const words = wordsOf(bare);
    if (SPANISH_GRAMMAR.test(bare) || words.every(isStopWord)) return false;
    if (!isCopied(term)) return true;
    const isShort = bare.trim().split(" ").length <= 2 && !words.some(isStopWord);
    return !echoes && !isSpanish(term) && (isShort || isEnglishPhrase(term, asked));
  };
  return sendable.map((synonyms) => synonyms.filter(isEnglish)).filter(({ length }) => length > 0);
}
