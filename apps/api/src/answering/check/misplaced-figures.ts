import { stemsOf } from "../glossary/stems";
import { armsIn } from "./arms";
import { presence } from "./concepts";
import { sameFigure } from "./figures/same-figure";
import { isDistinctive, type Match } from "./match-passages";
import type { Claim } from "./read-claim";
import type { ReadSource } from "./read-source";

/** Wordings whose figures need not follow the order of their arms. */
const REORDERING =
  /\bfrom\b|^(as )?compared|\bdel? [\d,.]+\D{0,25} al? \d|^(frente|comparad|en comparaci)/i;

/** Two arms and two results that the passage pairs the other way round. */
function swapsArms(claim: Claim, { passage, figures }: Match, source: ReadSource): boolean {
  const ours = armsIn(stemsOf(claim.text), claim.concepts);
  const theirs = armsIn(stemsOf(passage.text), claim.concepts);
  const [first, second, ...others] = figures.filter(isDistinctive);
  if (!first || !second || others.length > 0 || first.unit?.kind !== second.unit?.kind)
    return false;
  if (ours.length !== 2 || theirs.length !== 2 || ours[0] === ours[1]) return false;
  if (!ours.every((arm) => theirs.includes(arm))) return false;
  if (REORDERING.test(claim.text) || REORDERING.test(passage.text)) return false;
  const [a = [], b = []] = [first, second].map((figure) =>
    passage.figures.flatMap((stated, at) => (sameFigure(figure, stated, source) ? at : [])),
  );
  if (a.length !== 1 || b.length !== 1 || a[0] === b[0]) return false;
  return (ours[0] === theirs[0]) !== Number(a[0]) < Number(b[0]);
}

/** Results found only where the claim's outcome is not, while that outcome has results of its own. */
function borrowsResults(claim: Claim, matches: Match[], source: ReadSource): boolean {
  const results = claim.figures.filter(
    (each) => isDistinctive(each) && each.unit?.kind !== "people",
  );
  const homes = matches.filter(({ figures }) => figures.some((each) => results.includes(each)));
  const outcomes = claim.concepts.filter(
    (each) =>
      !each.isReport &&
      each.weight > 0.3 &&
      each.weight < 1 &&
      presence(each, source.title.stems) < 1,
  );
  const held = ({ passage }: Match, least: number): number =>
    outcomes.filter((outcome) => presence(outcome, passage.stems) >= least).length;
  if (homes.length === 0 || outcomes.length === 0 || homes.some((home) => held(home, 0.5) > 0))
    return false;
  return matches.some(
    (match) =>
      match.passage.section === "results" &&
      held(match, 1) === outcomes.length &&
      results.every(({ unit }) =>
        match.passage.figures.some(
          (own) => own.role === "quantity" && own.unit?.kind === unit?.kind,
        ),
      ),
  );
}

/** Whether the source has the claim's figures, but plainly for another arm or outcome. */
export function misplacesFigures(claim: Claim, matches: Match[], source: ReadSource): boolean {
  const [best] = matches;
  return (
    (best !== undefined && swapsArms(claim, best, source)) || borrowsResults(claim, matches, source)
  );
}
