import { foldText } from "@sustento/shared";
import { remembered } from "./remembered";

const SPELLINGS: [RegExp, string][] = [
  [/ph/g, "f"],
  [/ch|qu|k/g, "c"],
  [/h/g, ""],
  [/y/g, "i"],
  [/z/g, "s"],
  [/[ao]e/g, "e"],
  [/\bes(?=[cptf])/g, "s"],
  [/nm/g, "m"],
  [/mf/g, "nf"],
  [/tion/g, "cion"],
  [/([a-z])\1/g, "$1"],
];
const PLURAL = /(?<=...)s$/;
const ENDING = /(?<=.{4})(?:idade?|itie?|ing|ed|ad[oa]|ic(?:ale?|[oa])?|ou|ie|i?[aeo]|i|u)$/;

/** The words of a text, without case or accents. */
export function wordsOf(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function stem(word: string): string {
  if (word.length <= 3) return word;
  const spelled = SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), word);
  return spelled.replace(PLURAL, "").replace(ENDING, "");
}

const rememberedStem = remembered(stem);

/** One stem a word, equal across inflections, British spelling and most Spanish cognates. */
export function stemsOf(text: string): string[] {
  return wordsOf(text).map(rememberedStem);
}
