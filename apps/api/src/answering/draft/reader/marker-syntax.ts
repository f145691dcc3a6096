const LABEL = String.raw`(?:(?:fuentes?|sources?|doc(?:umentos?|uments?)?|ref(?:erencias?|s)?|estudios?|art[ií]culos?|citas?)[.:]? ?)?`;
const NUMBER = String.raw`${LABEL}[#^]?\d+`;
const LIST = String.raw`${NUMBER}(?:(?:,? (?:y|e|and) | ?[,;，、‑–—-] ?)${NUMBER})*`;
// "[0,72]", "[1,05]" and "[1,2-2,7]" are figures with decimal commas, where "[1,2]" is a list.
const DECIMALS = String.raw`(?:[\d,; –-]{0,20}[ ;–-])?(?:0,\d|\d+,0\d)|\d+,\d+(?: ?[;–-] ?|, )\d+,\d+ ?\]`;
const NOTE = String.raw`(?:†|: ?(?=\p{L}))[^\[\]【】［］\\]{0,120}`;

/** A link's target, unlike the "(p=0,03)" or "(2021)" that may follow a bracket. */
export const LINK_TARGET = String.raw`\((?![\d−-]|\w{1,3}[=<>≤≥:][\d.])(?:[^\s()]|\([^\s()]*\))+(?: "[^"]*")?\)`;

const INSIDE = String.raw` ?(?!${DECIMALS})${LIST}(?:${NOTE}| )?`;
const MARKER = String.raw`\^?(?:\[\[${INSIDE}\]\]|\\?[\[【［]${INSIDE}\\?[\]】］])(?:${LINK_TARGET})?`;
const MARKERS = String.raw`${MARKER}(?: ?(?:[,;–-] ?)?${MARKER})*`;

/** Markers side by side, in any of the shapes that models write. Needs the flags `iu`. */
export const MARKER_RUN = String.raw`(?:\(${MARKERS}\)|${MARKERS})`;

const SPACED_RUN = new RegExp(` ?${MARKER_RUN}`, "giu");
const NOT_NUMBERS = new RegExp(
  String.raw`(?<=[\]】］])${LINK_TARGET}|(?<=\d)[†:][^\]】］]*|[\[\]\\]`,
  "gu",
);

/** A number that is no source, and a reversed range, both read as 0. */
function numbersOf(run: string, sourceCount: number): number[] {
  const ranges = run.replace(NOT_NUMBERS, " ").matchAll(/(\d+)(?: *[‑–—-]\D*(\d+))?/g);
  return [...ranges].flatMap(([, from, to = from]) => {
    const [first, last] = [Number(from), Number(to)];
    if (first > last || last > sourceCount) return [0];
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  });
}

/** Writes each run of markers as ` [1][2]`: ascending, without repeats. */
export function normalizeMarkers(text: string, sourceCount: number): string {
  return text
    .replace(SPACED_RUN, (run) => {
      const numbers = [...new Set(numbersOf(run, sourceCount))].sort((a, b) => a - b);
      return ` ${numbers.map((number) => `[${number}]`).join("")}`;
    })
    .trim();
}
