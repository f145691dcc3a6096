import { cleanText } from "@sustento/shared";
import { endsInAbbreviation } from "./abbreviations";
import { LINK_TARGET, normalizeMarkers } from "./marker-syntax";

export const BULLET = /^\s*(?:(?:[-*+•·–—]|>(?! ?\d)|\**\d{1,2}[.)]\**)\s+|•)+/;
const IMAGE = new RegExp(String.raw`!\[[^\[\]]*\]${LINK_TARGET}`, "g");
const LINK = new RegExp(String.raw`\[([^\[\]]*)\]${LINK_TARGET}`, "g");
// An asterisk or underscore inside a word is the word's own, as in CYP2C19*2 and *1/*3.
const EMPHASIS = /\*{2,}|_{2,}|~~|`|(?<![\p{L}\p{N}/])[*_](?!\d+\/\*)|[*_](?![\p{L}\p{N}])/gu;
const MARKERS_AFTER_STOP = /([.?!…]{1,3})(["”»)]?) ((?:\[\d+\])+)\.?$/;

function moveMarkersBeforeStop(text: string): string {
  const found = MARKERS_AFTER_STOP.exec(text);
  if (!found) return text;
  const [, stop, closer, markers] = found;
  const words = text.slice(0, found.index);
  const ownStop = stop === "." && endsInAbbreviation(words) ? "." : "";
  return `${words}${ownStop}${closer} ${markers}${stop}`;
}

/** A sentence without its Markdown, and with its markers in their normal form and place. */
export function plainText(written: string, sourceCount: number): string {
  const unstyled = cleanText(written)
    .replace(BULLET, "")
    .replace(IMAGE, "")
    .replace(EMPHASIS, "")
    .replace(/\s+/g, " ");
  const unlinked = normalizeMarkers(unstyled, sourceCount).replace(LINK, "$1");
  return normalizeMarkers(moveMarkersBeforeStop(unlinked), sourceCount);
}
