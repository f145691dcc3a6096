// Control characters, lone surrogates (PostgreSQL stores neither NUL nor these), and the
// zero-width and direction marks that come along with pasted text.
const INVISIBLE =
  /(?![\n\t])[\p{Cc}\p{Cs}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

/** Typed or pasted text as it is counted and stored: visible, composed and trimmed. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n|[\r\v\f]/g, "\n")
    .replace(INVISIBLE, "")
    .normalize("NFC")
    .trim();
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** For comparing text while ignoring case, accents and spacing. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/\s{2,}|[^\S ]/g, " ")
    .trim();
}
