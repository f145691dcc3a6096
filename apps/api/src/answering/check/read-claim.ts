import { citedNumbers, withoutMarkers } from "./cited-numbers";
import { conceptsOf, type Concept } from "./concepts";
import { amountOf, derivedFigures, shareOf } from "./figures/derived-figures";
import { readFigures, type Figure } from "./figures/read-figures";
import { sameFigure } from "./figures/same-figure";
import type { ReadSource, ReadText } from "./read-source";

export interface ClaimedFigure extends Figure {
  /** The 20 % that either number of "1 de cada 5" may stand for. */
  share: Figure | null;
}

export interface Claim {
  /** Without its markers. */
  text: string;
  concepts: Concept[];
  /** Those that a source must state. */
  figures: ClaimedFigure[];
}

const SOURCES =
  /^ (?:de (?:l[oa]s|ell[oa]s)\b|(?:grandes )?(?:estudio|ensayo|revision|metaanalisis|fuente|cohorte|guia))/;

/** "Dos ensayos [1][2]" counts the answer's own sources, and "los dos grupos" says "both". */
function isRhetorical(figure: Figure, citedCount: number): boolean {
  if (figure.unit) return false;
  if (SOURCES.test(figure.after) && amountOf(figure) <= citedCount) return true;
  return /\b(l[oa]s|est[oa]s) $/.test(figure.before) && [2, 3, 4].includes(amountOf(figure));
}

export function readClaim(sentence: string): Claim {
  const text = withoutMarkers(sentence);
  const figures = readFigures(text, "es")
    .map((figure, at, all) => {
      const [part, whole] = figure.before.endsWith("de cada ") ? all.slice(at - 1) : all.slice(at);
      const share = part && /^( [a-z]+)? de cada /.test(part.after) ? shareOf(part, whole) : null;
      return { ...figure, share: share && { ...share, bound: "about" as const } };
    })
    .filter(({ role }) => role !== "name" && role !== "level")
    .filter((figure) => !isRhetorical(figure, citedNumbers(sentence).length));
  return { text, concepts: conceptsOf(text), figures };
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
  if (!figure.unit && amountOf(figure) === source.year) return true;
  return [source.title, ...source.passages].some((part) => statesFigure(part, figure));
}
