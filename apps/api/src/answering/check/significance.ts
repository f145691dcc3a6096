import { foldText } from "@sustento/shared";
import { amountOf, isCount } from "./figures/derived-figures";
import type { Figure } from "./figures/read-figures";
import { sameFigure } from "./figures/same-figure";
import { isDistinctive } from "./match-passages";
import { claimedFigures, type Claim } from "./read-claim";
import type { ReadSource, ReadText } from "./read-source";
import { clausesOf, stancesOf } from "./stance";

const HEDGED = /\b(no|sin|ni)\b.{0,40}(significa|diferencia)|numeric|tendencia|inciert/;
const OWN_TEST = /^(?:(?!\b(?:but|whereas|while|with no|not|ns)\b).)*?\bp\b(?!\W*ns\b)/;
const SPREAD = /(±|\+\/-|\bs[de]m?\W*) ?$/;
const RATIO_NAME = /\b(a?[rho]r|ratio|relative risk)\W{0,4}(of |was )?$/;

/** What the test that follows a passage's figure says of it; null when none follows closely. */
function isSignificantAt(figures: Figure[], at: number): boolean | null {
  const [figure, next, low, high] = figures
    .slice(at)
    .filter(({ role, before }) => role !== "name" && !SPREAD.test(before));
  if (figure && RATIO_NAME.test(figure.before) && next?.role === "level" && low && high) {
    const bounds = [low, high].map(amountOf);
    if (!bounds.includes(1)) return Math.min(...bounds) > 1 || Math.max(...bounds) < 1;
  }
  if (next?.role !== "p" || !OWN_TEST.test(figure?.after ?? "")) return null;
  const p = amountOf(next);
  if (next.bound === "above") return false;
  if (next.bound === "below") return p <= 0.05 || null;
  return p === 0.05 ? null : p < 0.05;
}

function isClauseMisstated(clause: string, passages: ReadText[], isHedged: boolean): boolean {
  const [stance, other] = stancesOf(clause, "es");
  if (other === "none") return false;
  const results = claimedFigures(clause).filter((each) => isDistinctive(each) && !isCount(each));
  if (!stance || results.length === 0 || (stance !== "none" && isHedged)) return false;
  if (stance === "none" && /\b(mayor|menor|más|menos)\b.* que\b/.test(clause)) return false;
  // In "but not in women (35%)", the test that follows is of the contrast with the men.
  if (stance === "none" && results.length === 1 && results[0]?.unit) return false;
  const verdicts = passages.flatMap((passage) => {
    const places = results.map((result) =>
      passage.figures.flatMap((stated, at) => (sameFigure(result, stated, passage) ? at : [])),
    );
    if (places.some((found) => found.length === 0)) return [];
    return places.flat().flatMap((at) => isSignificantAt(passage.figures, at) ?? []);
  });
  return (
    verdicts.length > 0 && verdicts.every((isSignificant) => isSignificant === (stance === "none"))
  );
}

/** Whether the claim gives as an effect figures that the source's own test finds none in, or the reverse. */
export function misstatesSignificance(claim: Claim, sources: ReadSource[]): boolean {
  const passages = sources.flatMap((source) => source.passages);
  const isHedged = HEDGED.test(foldText(claim.text));
  return clausesOf(claim.text, "es").some((clause) =>
    isClauseMisstated(clause, passages, isHedged),
  );
}
