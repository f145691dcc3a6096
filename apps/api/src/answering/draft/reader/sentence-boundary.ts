import { abbreviationGoesOn, endsInAbbreviation, endsInCapitalLetter } from "./abbreviations";
import { MARKER_RUN } from "./marker-syntax";

const CLOSERS = String.raw`(?:[.?…"”»')*_\x60]|!(?!\[))*`;
const TAIL = new RegExp(
  String.raw`^(?<stop>.${CLOSERS})(?<markers>[\s*_]*${MARKER_RUN}${CLOSERS})?(?<rest>.*)$`,
  "isu",
);
/** Too little to judge by: spacing, or what may still become a marker, its link or an image. */
const INCOMPLETE = /^[\s*_^\\,;(–-]*(?:[[【［][^\]】］]*)?$|^\(\S*$/;
const NEXT_WORD = /^[\s*_]*(\p{L}+|.)(.?)/su;

/**
 * `tail` starts at a closing punctuation mark that follows `before`. Gives how much of the tail
 * belongs to the sentence that ends there, or says that the sentence goes on, or that more text is
 * needed to know.
 */
export function findBoundary(before: string, tail: string): number | "goes_on" | "unknown" {
  const { stop = "", markers = "", rest = "" } = TAIL.exec(tail)?.groups ?? {};
  if (tail.startsWith("![")) return "goes_on";
  if (INCOMPLETE.test(rest)) return "unknown";

  const [, next = "", afterNext] = NEXT_WORD.exec(rest) ?? [];
  const followsMarker = /[\]】][*_]*$/.test(before.slice(-4));
  const isGlued = !markers && !/^\s/.test(rest);
  const isLowerCase = /^\p{Ll}/u.test(next);

  if (/^\s*[,;:]/.test(rest)) return markers && followsMarker ? stop.length : "goes_on";
  if (isLowerCase && markers) return endsInAbbreviation(before) ? "goes_on" : stop.length;
  if (followsMarker) return stop.length + markers.length;
  if (isLowerCase || (isGlued && isInsideWord(before, next))) return "goes_on";
  if (stop.startsWith(".") && !markers) {
    // Only the whole next word tells "Daniel A. Carrión" from "con B. Los".
    if (endsInCapitalLetter(before) && !afterNext) return "unknown";
    if (abbreviationGoesOn(before, next)) return "goes_on";
  }
  return stop.length + markers.length;
}

/** As `findBoundary`, when the line ends before it can tell. */
export function boundaryAtLineEnd(tail: string): number {
  return tail.length - (TAIL.exec(tail)?.groups?.rest?.length ?? 0);
}

/** A decimal, an address or dotted letters, and not two sentences with no space between. */
function isInsideWord(before: string, next: string): boolean {
  const word = before.slice(before.lastIndexOf(" ") + 1);
  return !/^[\p{Lu}¿¡]/u.test(next) || /:\/\/|www\b|^\(?(\p{L}\.)*\p{L}$/u.test(word);
}
