import { foldText } from "@sustento/shared";
import { cognateOf } from "./cognates";
import { isLink, isStopWord, lookUp } from "./entries";
import { wordsOf } from "./stems";
import type { Meaning } from "./subjects";

export interface Term extends Meaning {
  /** As it was typed. */
  spanish: string;
  /** The term just before it, which an adjective describes. */
  follows?: Meaning;
}

export interface Reading {
  /** In the text's order, each meaning once. */
  terms: Term[];
  /** As typed: the words that carry meaning and that the glossary lacks. */
  unknownWords: string[];
}

interface Word {
  typed: string;
  folded: string;
  start: number;
}

const SOMEONE = /•|\b(?:mi|sra?|senora?|tiene|\d+ ?(?:a|anos))\b/;
const LONGEST_PHRASE = 6;
const CLAUSE_BREAK = /[,;:?!¿¡()•\n]|\.(?!\d)(?<!\b\p{L}\.)/u;

function wordsIn(clause: string): Word[] {
  return Array.from(clause.matchAll(/[\p{L}\p{M}\p{N}]+/gu), (match) => ({
    typed: match[0],
    folded: foldText(match[0]),
    start: match.index,
  })).filter((word) => !isLink(word.folded));
}

function longestPhrase(words: Word[], context: string[]): [Word[], Meaning] | undefined {
  for (let length = words.length; length > 1; length--) {
    const phrase = words.slice(0, length);
    const folded = phrase.map((word) => word.folded);
    const meaning = lookUp(folded, context);
    if (meaning) return [phrase, meaning];
  }
  return undefined;
}

/** Finds the medical terms of a Spanish text, longest phrase first, and gives their English. */
export function readTerms(text: string): Reading {
  const context = wordsOf(text);
  const hasLowerCase = text !== text.toUpperCase();
  const namesSomeone = SOMEONE.test(foldText(text));
  const terms = new Map<string, Term>();
  const unknownWords: string[] = [];

  function readAlone(word: Word): [Word[], Meaning | undefined] {
    // "LES" is lupus and "les" a pronoun.
    const isAbbreviation = hasLowerCase && /^[A-Z]{2,}$/.test(word.typed);
    const isFiller = isStopWord(word.folded) || /^(\d|.$)/.test(word.folded);
    if (isFiller && !isAbbreviation) return [[word], undefined];
    const mayBeAName = namesSomeone || word.typed !== word.typed.toLowerCase();
    const meaning = lookUp([word.folded], context) ?? cognateOf(word.folded, mayBeAName);
    if (!meaning && !isFiller) unknownWords.push(word.typed);
    return [[word], meaning];
  }

  for (const clause of text.split(CLAUSE_BREAK)) {
    const words = wordsIn(clause);
    let end = 0;
    let follows: Meaning | undefined;
    for (const [index, word] of words.entries()) {
      if (word.start < end) continue;
      const [phrase, meaning] =
        longestPhrase(words.slice(index, index + LONGEST_PHRASE), context) ?? readAlone(word);
      end = Math.max(...phrase.map(({ start, typed }) => start + typed.length));
      const name = meaning?.english[0];
      if (name && !terms.has(name)) {
        terms.set(name, { ...meaning, spanish: clause.slice(word.start, end), follows });
      }
      follows = meaning;
    }
  }
  return { terms: [...terms.values()], unknownWords };
}
