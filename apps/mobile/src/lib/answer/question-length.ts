import { cleanText, countCharacters } from "@sustento/shared";

/** As the server counts it. */
export function questionLength(text: string): number {
  return countCharacters(cleanText(text));
}
