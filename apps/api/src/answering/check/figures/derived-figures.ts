import { stancesOf } from "../stance";
import type { Figure } from "./read-figures";

export const PERCENT = { kind: "percent", size: 1 };
const RATIO = /\b(?:a?[ROH]R|IRR)s?\b|\b[Rr]atios?\b|[Rr]elative (?:risk|hazard|odds|rate)/;
const PROPORTION = /sensib|especific|predictiv|exactitud/;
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
  const percents = quantities.filter(({ unit }) => unit?.kind === "percent");
  if (claimed.unit?.kind === "times") return withNext(percents, (a, b) => Math.max(a / b, b / a));
  if (claimed.unit?.kind !== "percent") return [];
  if (claimed.after.startsWith(" punto")) return withNext(percents, (a, b) => Math.abs(a - b));
  const isHalved = claimed.before.endsWith("a ~") || claimed.after.startsWith(" % que");
  const halves = isHalved ? withNext(percents, (a, b) => 100 * Math.min(a / b, b / a)) : [];
  const decimals = quantities.filter((each) => !each.unit && each.values[0]?.decimals);
  // A ratio of 0.8 is 20 % less, and not 20 % more.
  const said = stancesOf(`${claimed.before}${claimed.after.slice(0, 12)}`, "es").join();
  const ratios = decimals.filter((ratio) => said !== (amountOf(ratio) < 1 ? "up" : "down"));
  const fractions =
    RATIO.test(passage) && !PROPORTION.test(claimed.before)
      ? ratios.map((ratio) => Math.abs(1 - amountOf(ratio)))
      : decimals.map(amountOf).filter((amount) => amount < 1);
  const asPercent = fractions.map((fraction) => worth(100 * fraction, claimed));
  return [
    ...asPercent,
    ...halves,
    ...quantities.flatMap((part, at) => shareOf(part, quantities[at + 1]) ?? []),
  ];
}
