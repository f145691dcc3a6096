import { foldText } from "@sustento/shared";
import { wordList } from "../../check/word-list";

const NEVER_LAST = wordList("vs ej p.ej e.g i.e cf dr dra dres sr sra srta prof lic st sta sto ee");
const MAYBE_LAST = wordList(`al etc uu ee.uu aprox máx mín max fig tab núm nro pág vol art cap sp
  spp col cols comp amp inc`);
const DOTTED_LETTERS = /^(\p{L}\.)*\p{L}$/u;

/** Things named by a letter, which is then no one's initial. */
const LETTERED = wordList(`vitamina vitaminas hepatitis grupo tipo clase grado estadio fase nivel
  influenza gripe proteina factor complejo anfotericina penicilina polimixina cistatina peptido
  dimero troponina inmunoglobulina linfocitos celulas rayos child pugh serogrupo genotipo categoria
  onda brazo estreptococo virus evidencia recomendacion`);
const SENTENCE_OPENERS =
  wordList(`el la los las lo un una unos unas en no se su sus es son fue fueron
  hubo hay este esta estos estas esto ese esa eso esos esas sin con por para a al de del ademas
  tambien tampoco otro otra otros otras aunque pero si segun tras entre como cuando solo ningun
  ninguna ambos ambas todos todas cada dos tres debe puede`);

function lastWords(text: string): { previous: string; last: string } {
  const words = text.slice(-40).split(/[^\p{L}\p{N}./°º]+/u);
  return { previous: foldText(words.at(-2) ?? ""), last: words.at(-1) ?? "" };
}

/** Whether a full stop after this text would belong to its last word. */
export function endsInAbbreviation(text: string): boolean {
  const word = lastWords(text).last.toLowerCase();
  return (
    NEVER_LAST.has(word) || MAYBE_LAST.has(word) || (word.length > 1 && DOTTED_LETTERS.test(word))
  );
}

export function endsInCapitalLetter(text: string): boolean {
  return /^\p{Lu}$/u.test(lastWords(text).last);
}

/** Whether the sentence goes on after a full stop that stands between `before` and `next`. */
export function abbreviationGoesOn(before: string, next: string): boolean {
  const { previous, last } = lastWords(before);
  if (NEVER_LAST.has(last.toLowerCase())) return true;
  if (endsInCapitalLetter(before)) {
    const isNamed =
      LETTERED.has(previous) || /\d$/.test(previous) || /\p{Lu} [yoe] .$/u.test(before);
    return !isNamed && /^\p{L}/u.test(next) && !SENTENCE_OPENERS.has(foldText(next));
  }
  return endsInAbbreviation(before) && !/^[\p{Lu}¿¡]/u.test(next);
}
