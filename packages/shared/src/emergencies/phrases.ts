import { foldText } from "../text";

// What is lost or confused when typing in a hurry: h, b and v, s, c and z, ll and y, doubled letters.
function bySound(text: string): string {
  return text
    .replace(/v/g, "b")
    .replace(/z|c(?=[ei])/g, "s")
    .replace(/qu(?=[ei])|q\b/g, "k")
    .replace(/g(?=[ei])/g, "j")
    .replace(/ll/g, "y")
    .replace(/m(?=b)/g, "n")
    .replace(/(?<!c)h/g, "")
    .replace(/([a-z])\1+/g, "$1");
}

/** A question as the phrases are matched against it: words as they sound, each between spaces. */
export function asSpoken(question: string): string {
  const words = foldText(question).replace(/[^a-z0-9/]+/g, " ");
  return ` ${bySound(words).trim()} `.replace(/ k(?= )/g, " ke");
}

/**
 * Matches any of these whole phrases, written without accents. Besides the usual groups,
 * `*` is the rest of a word, `#` a number and `~` up to four words in between.
 * Letters are respelled by sound, so a phrase must hold no range of letters.
 */
export function anyOf(...phrases: string[]): RegExp {
  const pattern = bySound(phrases.join("|"))
    .replace(/~ /g, "(?:\\S{1,20} ){0,4}")
    .replace(/\*/g, "[a-z]{0,12}")
    .replace(/#/g, "\\d{1,4}");
  return new RegExp(` (?:${pattern})(?= )`);
}

export interface Signs {
  /** Worded as something that is happening: it needs no other sign of who or when. */
  happening: RegExp;
  /** Named as a textbook would: an emergency only when told of someone, or of now. */
  named: RegExp;
}

export type Clue = [points: number, phrases: RegExp];

export function pointsIn(spoken: string, clues: Clue[]): number {
  return clues.reduce((sum, [points, phrases]) => (phrases.test(spoken) ? sum + points : sum), 0);
}
