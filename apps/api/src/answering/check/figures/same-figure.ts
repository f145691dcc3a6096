import type { Figure, Value } from "./read-figures";

const DOSES = ["mass", "volume", "activity", "amount"];

export const COUNTED_THINGS =
  /^ (?!versus|tras|mientras|menos|unidades|units|puntos|whereas|plus)[a-z]{3,}[^s ]s\b/;

const isNear = (a: number, b: number, share: number): boolean =>
  Math.abs(a - b) <= share * Math.abs(b) + 1e-9;

function sameValue({ amount, decimals }: Value, stated: number, claimed: Figure): boolean {
  if (isNear(amount, stated, 0)) return true;
  if (claimed.role === "p" && claimed.bound) return (claimed.bound === "below") === stated < amount;
  if (claimed.bound === "about") return isNear(amount, stated, 0.1);
  // "Más de 17 000" rounds a count, where "mayores de 65 años" is a threshold and must be exact.
  const isRounded =
    claimed.unit?.kind !== "time" && /(mas|menos) del? (el |un )?~?$/.test(claimed.before);
  if (isRounded)
    return (claimed.bound === "below") === stated < amount && isNear(amount, stated, 0.2);

  const roundedZeros = amount >= 1000 ? (/0*$/.exec(String(amount))?.[0].length ?? 0) : 0;
  if (roundedZeros > 1 && decimals === 0) {
    return Math.abs(amount - stated) <= 10 ** roundedZeros / 2 && isNear(amount, stated, 0.02);
  }
  return Math.abs(amount - stated) <= 10 ** -decimals / 2 + 1e-9 && isNear(amount, stated, 0.15);
}

/**
 * An abstract often names a unit once and then gives bare numbers. It does not do so for a dose,
 * and a bare whole number that is small or would be a percentage is too likely a coincidence.
 */
function impliesUnit(claimed: Figure, bare: Figure, units: string[]): boolean {
  const isDose =
    claimed.per?.kind === "mass" || (claimed.timesADay && claimed.unit?.kind === "mass");
  if (isDose || !units.includes(unitName(claimed)) || COUNTED_THINGS.test(bare.after)) return false;
  const isTelling = claimed.values.every(
    ({ amount, decimals }) => decimals > 0 || (amount > 20 && claimed.unit?.kind !== "percent"),
  );
  const isInRange =
    /\d ?(-|to|,|vs\.?) ?-?$/.test(bare.before) ||
    /^ ?(-|to|,|[([][a-z ,]*) ?-?\d/.test(bare.after);
  return isTelling || (isInRange && bare.values[0]?.decimals === 0);
}

/** What a stated amount is multiplied by to be in the claim's unit; null when they differ in kind. */
function conversion(claimed: Figure, stated: Figure, units: string[]): number | null {
  const [ours, theirs] = [claimed.unit, stated.unit];
  const mayBeCount = !theirs || theirs.kind === "people" || stated.sharesUnit;
  if (!ours) return mayBeCount || !COUNTED_THINGS.test(claimed.after) ? 1 : null;
  if (ours.kind === "people") return mayBeCount ? 1 : null;
  if (!theirs) return ours.kind === "times" || impliesUnit(claimed, stated, units) ? 1 : null;
  if (ours.kind !== theirs.kind) return null;
  if (claimed.per?.kind === stated.per?.kind) {
    return (theirs.size / ours.size) * ((claimed.per?.size ?? 1) / (stated.per?.size ?? 1));
  }
  return DOSES.includes(ours.kind) ? null : theirs.size / ours.size;
}

export function unitName({ unit, per }: Pick<Figure, "unit" | "per">): string {
  return `${unit?.size} ${unit?.kind} per ${per?.size} ${per?.kind}`;
}

/** What a passage leaves unsaid beside a number, having said it elsewhere. */
export interface Implied {
  /** As `unitName` gives them. */
  units: string[];
  timesADay: number[];
}

/** Whether a claim's figure is the one that an abstract states, however either writes it. */
export function sameFigure(claimed: Figure, stated: Figure, implied: Implied): boolean {
  const isApart = (role: Figure["role"]): boolean => role !== "quantity" && role !== "name";
  if ((isApart(claimed.role) || isApart(stated.role)) && claimed.role !== stated.role) return false;
  let factor = conversion(claimed, stated, implied.units);
  if (factor === null) return false;

  if (claimed.timesADay && DOSES.includes(claimed.unit?.kind ?? "")) {
    // 500 mg twice a day is 1000 mg a day, and not 500.
    if (claimed.timesADay === 1 && (stated.timesADay ?? 0) > 1) factor *= stated.timesADay ?? 1;
    else {
      const schedules = stated.timesADay ? [stated.timesADay] : implied.timesADay;
      if (!schedules.some((times) => isNear(times, claimed.timesADay ?? 0, 0.1))) return false;
    }
  }
  // 24 weeks are called 6 months.
  const isCalendar = claimed.unit?.kind === "time" && factor !== 1 && claimed.unit.size > 7;
  return stated.values.some(({ amount }) =>
    claimed.values.some(
      (value) =>
        (isCalendar && isNear(value.amount, amount * factor, 0.09)) ||
        sameValue(value, amount * factor, claimed),
    ),
  );
}
