import type { Figure } from "./read-figures";

const PERCENT = { kind: "percent", size: 1 };
const RATIO = /\b(?:a?[ROH]R|IRR)s?\b|\b[Rr]atios?\b|[Rr]elative (?:risk|hazard|odds|rate)/;
const OUT_OF = /^(?: [a-z]+)? ?(?:\/|(?:out )?of(?: the)?|in|de(?: cada| l[oa]s)?) ?\d/;

export const amountOf = (figure: Figure): number => figure.values[0]?.amount ?? NaN;

export const isCount = (figure: Figure): boolean =>
  (!figure.unit || figure.unit.kind === "people") && Number.isInteger(amountOf(figure));

function worth(amount: number, like: Figure, unit = like.unit): Figure {
  return { ...like, unit, values: [{ amount, decimals: 2 }] };
}

/** "5 of 28" as a percentage, when `part` and `whole` are written so. */
export function shareOf(part: Figure, whole: Figure | undefined): Figure | null {
  if (!whole || !isCount(part) || !isCount(whole) || !OUT_OF.test(part.after)) return null;
  return worth((100 * amountOf(part)) / amountOf(whole), part, PERCENT);
}

/** What plain arithmetic on one passage's figures gives, of the kind that `claimed` says it is. */
export function derivedFigures(claimed: Figure, passage: string, figures: Figure[]): Figure[] {
  const quantities = figures.filter(({ role }) => role === "quantity");
  const withNext = (some: Figure[], combine: (a: number, b: number) => number): Figure[] =>
    some
      .slice(1)
      .map((next, at) => worth(combine(amountOf(some[at] ?? next), amountOf(next)), next));

  if (claimed.unit?.kind === "people") {
    const arms = quantities.filter(
      (each) => isCount(each) && (each.unit || /\bn ?= ?$/.test(each.before)),
    );
    const total = arms.reduce((sum, arm) => sum + amountOf(arm), 0);
    return arms.length > 1 ? [worth(total, claimed)] : [];
  }
  if (claimed.unit?.kind !== "percent") return [];
  if (claimed.after.startsWith(" punto")) {
    const percents = quantities.filter(({ unit }) => unit?.kind === "percent");
    return withNext(percents, (a, b) => Math.abs(a - b));
  }
  const decimals = quantities.filter((each) => !each.unit && each.values[0]?.decimals);
  const asPercent = RATIO.test(passage)
    ? decimals.map((ratio) => worth(100 * Math.abs(1 - amountOf(ratio)), ratio, PERCENT))
    : decimals.flatMap((each) =>
        amountOf(each) < 1 ? worth(100 * amountOf(each), each, PERCENT) : [],
      );
  return [
    ...asPercent,
    ...quantities.flatMap((part, at) => shareOf(part, quantities[at + 1]) ?? []),
  ];
}
