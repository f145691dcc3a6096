export interface Span {
  start: number;
  end: number;
}

/** Lower case without accents, letter for letter, so that positions carry over to the original. */
export function foldInPlace(text: string): string {
  return text.replace(/[A-ZÀ-ÿ]/g, (letter) => letter.normalize("NFD").charAt(0).toLowerCase());
}
