import { foldText } from "@sustento/shared";
import { withDigits, type Language } from "./number-words";

const REWRITES: Record<Language, [RegExp, string][]> = {
  es: [
    [/\b(?:la )?mitad\b(?! del? (?:embarazo|gestacion|seguimiento))/g, "~50 %"],
    [/\bel doble\b|\bduplic(?:o|a|aron|an)\b/g, "~2 veces"],
    [/\bel triple\b|\btriplic(?:o|a|aron|an)\b/g, "~3 veces"],
    [/\binterdiari[oa]s?|\bdias alternos/g, "cada 2 dias"],
    [/\b(?:al|primer) (ano|mes) de\b/g, "1 $1 de"],
    [/\b1 vez (?!al|a la|por|cada|diaria|semanal)/g, ""],
  ],
  en: [
    [/\bhalf\b(?!-li)|\bhalved\b/g, "50 %"],
    [/\b(?:b\.?i\.?d|b\.d|bd)\b/g, "2 times daily"],
    [/\b(?:t\.?i\.?d|t\.?d\.?s)\b/g, "3 times daily"],
    [/\b(?:q\.?i\.?d|qds)\b/g, "4 times daily"],
    [/\b(?:q\.?d|o\.?d)\b/g, "daily"],
    [/\bunder-(\d+)s?/g, "under $1 years"],
    [/\bonce\b/g, "1 time"],
    [/\btwice\b|\bdoubl(?:ed|ing)\b/g, "2 times"],
    [/\bthrice\b|\btripled\b/g, "3 times"],
    [/\bevery other (day|week)|\balternate[ -](day)s?/g, "every 2 $1$2"],
    [/\b(\d+)[ -]hourly/g, "every $1 h"],
    [/\b(?:first|for an?|after an?|within an?) (hour|day|week|month|year)/g, "1 $1"],
    [/(?<=\d[ -]?)y\b/g, "years"],
  ],
};
const FRACTION = /\b([123])[ -](?:(terci|third)|cuart|quarter)o?s?\b/g;

/** Folds a text, and writes in digits every number that it gives in words or shorthand. */
export function plainNumbers(text: string, language: Language): string {
  const folded = foldText(text)
    .replace(/[‐-―−]/g, "-")
    .replace(/(?<=\d)[·∙⋅•](?=\d)/g, ".");
  const digits = withDigits(folded, language).replace(
    FRACTION,
    (_, parts: string, isThird) => `~${Math.round((100 * Number(parts)) / (isThird ? 3 : 4))} %`,
  );
  return REWRITES[language].reduce((all, [from, to]) => all.replace(from, to), digits);
}
