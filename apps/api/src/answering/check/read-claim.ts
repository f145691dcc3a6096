import { citedNumbers, withoutMarkers } from "./cited-numbers";
import { conceptsOf, type Concept } from "./concepts";
import { amountOf, derivedFigures, PERCENT, shareOf } from "./figures/derived-figures";
import { readFigures, type Figure } from "./figures/read-figures";
import { COUNTED_THINGS, sameFigure } from "./figures/same-figure";
import type { ReadSource, ReadText } from "./read-source";

export interface ClaimedFigure extends Figure {
  /** The percentage that it may stand for, in "1 de cada 5" or in "88 % (IC 95 %: 84-92)". */
  share: Figure | null;
}

export interface Claim {
  /** Without its markers. */
  text: string;
  concepts: Concept[];
  /** Those that a source must state. */
  figures: ClaimedFigure[];
}

const DATES = /(?:\b(?:del?|en|ano|y) |[(,;] ?)$/;
const BOUNDS_A_PERCENTAGE =
  /%[^%\d]{0,60}\bic(?: del?| al)? ?9\d ?%[ :,]*-?(?:[\d.,]+(?:-| a )-?)?$/;
const SOURCES =
  /^ (?:de (?:l[oa]s|ell[oa]s)\b|(?:grandes )?(?:estudio|ensayo|revision|metaanalisis|fuente|cohorte|guia))/;

/** "Dos ensayos [1][2]" counts the answer's own sources, and "los dos grupos" says "both". */
function isRhetorical(figure: Figure, citedCount: number): boolean {
  if (figure.unit) return false;
  if (SOURCES.test(figure.after) && amountOf(figure) <= citedCount) return true;
  return /\b(l[oa]s|est[oa]s) $/.test(figure.before) && [2, 3, 4].includes(amountOf(figure));
}

export function claimedFigures(sentence: string): ClaimedFigure[] {
  return (
    readFigures(withoutMarkers(sentence), "es")
      .map((figure, at, all) => {
        const [part, whole] = figure.before.endsWith("de cada ")
          ? all.slice(at - 1)
          : all.slice(at);
        const share = part && /^( [a-z]+)? de cada /.test(part.after) ? shareOf(part, whole) : null;
        if (!figure.unit && BOUNDS_A_PERCENTAGE.test(figure.before)) {
          return { ...figure, share: { ...figure, unit: PERCENT } };
        }
        return { ...figure, share: share && { ...share, bound: "about" as const } };
      })
      .filter(({ role }) => role !== "name")
      // An interval is of 95 % unless said otherwise.
      .filter((figure) => figure.role !== "level" || amountOf(figure) !== 95)
      .filter((figure) => !isRhetorical(figure, citedNumbers(sentence).length))
  );
}

export function readClaim(sentence: string): Claim {
  const text = withoutMarkers(sentence);
  return { text, concepts: conceptsOf(text), figures: claimedFigures(sentence) };
}

export function statesFigure(passage: ReadText, figure: ClaimedFigure): boolean {
  return [figure, figure.share].some(
    (claimed) =>
      claimed &&
      [...passage.figures, ...derivedFigures(claimed, passage.text, passage.figures)].some(
        (stated) => sameFigure(claimed, stated, passage),
      ),
  );
}

/** A title is the source's own word too, and so is the year that the model was told. */
export function sourceStates(source: ReadSource, figure: ClaimedFigure): boolean {
  const isYear = !figure.unit && DATES.test(figure.before) && !COUNTED_THINGS.test(figure.after);
  if (isYear && amountOf(figure) === source.year) return true;
  return [source.title, ...source.passages].some((part) => statesFigure(part, figure));
}
