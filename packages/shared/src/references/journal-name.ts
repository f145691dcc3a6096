import { oneLine, type ReferenceRecord } from "./record";

const MINOR_WORDS = new Set(
  [
    "a an and as at but by for from in into nor of on or per the to via with",
    "al con de del e el en la las los o para por sobre u un una y",
    "da das do dos em der des di du et für le les und",
  ].flatMap((language) => language.split(" ")),
);

/** The name on the cover, without the place, subtitle or translation that catalogues add. */
export function journalName(record: ReferenceRecord): string {
  const catalogued = oneLine(record.journal) || oneLine(record.journalAbbreviation);
  return catalogued
    .replace(/ [:=] .*/, "")
    .replace(/ \([^()]*\)?$/, "")
    .replace(/(\p{L}{3})\. /gu, "$1 ");
}

/** Words that already hold a capital (`PLoS`, `bioRxiv`) are spelled so on purpose. */
export function titleCase(name: string): string {
  return name.replace(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu, (word, at: number) => {
    const opens = at === 0 || name.startsWith(": ", at - 2);
    if (word !== word.toLowerCase() || (MINOR_WORDS.has(word) && !opens)) return word;
    return word.charAt(0).toUpperCase() + word.slice(1);
  });
}
