import { areArmsInOrder, armsIn } from "./arms";
import { conceptsOf, presence, type Concept } from "./concepts";
import { isCount } from "./figures/derived-figures";
import type { Figure } from "./figures/read-figures";
import { sameFigure } from "./figures/same-figure";
import { isDistinctive } from "./match-passages";
import { statesFigure, type Claim, type ClaimedFigure } from "./read-claim";
import type { ReadSource, ReadText } from "./read-source";

const BETWEEN_ITEMS =
  /(?:[,;] (?:and )?| (?:and|vs\.?|versus|than|compared (?:with|to)) )(?![^()[\]]{0,200}[)\]])|; (?=\d+(?:\.\d)?% [a-z]{3,4} )/;

const VERSUS = /\b(frente|vs|versus|contra)\b/;
const OF_BOTH_ARMS =
  /\b(a?[rho]r|ratio|risk|riesgo|dif+eren[ct]\w+|reduc[ct]ion|s?md|nnt|ci|ic)\b\D{0,8}$/;

const isAlike = (a: Figure, b: Figure): boolean =>
  a.role === b.role && a.unit?.kind === b.unit?.kind;

/** Two arms and two results that the passage pairs the other way round. */
function swapsArms(claim: Claim, figure: ClaimedFigure, passage: ReadText): boolean {
  const pair = claim.figures.filter((each) => isAlike(each, figure));
  const between = pair[0]?.after.split(/\d/)[0] ?? "";
  const isContrast = VERSUS.test(between) || armsIn(between, claim.concepts).length > 0;
  if (pair.length !== 2 || !isContrast || pair.some(({ before }) => OF_BOTH_ARMS.test(before)))
    return false;
  const inOrder = areArmsInOrder(claim.text, passage.text, claim.concepts);
  if (inOrder === null) return false;
  const [a = [], b = []] = pair.map((each) =>
    passage.figures.flatMap((stated, at) => (sameFigure(each, stated, passage) ? at : [])),
  );
  return (
    a.length === 1 && b.length === 1 && a[0] !== b[0] && inOrder !== Number(a[0]) < Number(b[0])
  );
}

/** In "4% to A, 19% to B and 1% to C", the 19% given to A. */
function takesNeighbours(
  claim: Claim,
  figure: ClaimedFigure,
  passage: ReadText,
  source: ReadSource,
): boolean {
  if (/respective/i.test(passage.text)) return false;
  const parts = passage.text.split(BETWEEN_ITEMS).map(source.read);
  const items = parts.filter(({ figures }) => figures.some((stated) => isAlike(stated, figure)));
  const homes = items.filter((item) => statesFigure(item, figure));
  // An item's first figure is its own, and later ones may compare it with the others.
  const leads = (home: ReadText): boolean => {
    const first = home.figures.find((stated) => isAlike(stated, figure));
    return !!first && sameFigure(figure, first, home) && !OF_BOTH_ARMS.test(first.before);
  };
  if (homes.length === 0 || !homes.every(leads)) return false;

  const labelsOf = (item: ReadText, least: number): Concept[] =>
    claim.concepts.filter(
      (each) =>
        each.weight > 0.3 &&
        presence(each, item.stems) >= least &&
        !items.every(({ stems }) => presence(each, stems) === 1),
    );
  const unclaimed = items.filter(
    (item) => !claim.figures.some((each) => isAlike(each, figure) && statesFigure(item, each)),
  );
  const isAnotherArm = ({ text }: ReadText): boolean =>
    armsIn(text, conceptsOf(text)).length > 0 &&
    !armsIn(text, claim.concepts).some((arm) => armsIn(claim.text, claim.concepts).includes(arm));

  const namesArm = unclaimed.some((item) => labelsOf(item, 1).some(({ isDrug }) => isDrug));
  if (namesArm && homes.every(isAnotherArm)) return true;
  // The first and last items also hold words that belong to them all.
  const namesItem = unclaimed.some(
    (item) => items.slice(1, -1).includes(item) && labelsOf(item, 1).length > 0,
  );
  return (
    namesItem &&
    homes.every((home) => /[a-z]{5}/.test(home.text) && labelsOf(home, 0.5).length === 0)
  );
}

/** A result from a passage without the claim's outcome, while that outcome has results of its own. */
function borrowsResult(
  claim: Claim,
  figure: ClaimedFigure,
  passage: ReadText,
  source: ReadSource,
): boolean {
  if (!isDistinctive(figure) || isCount(figure)) return false;
  const outcomes = claim.concepts.filter(
    (each) =>
      each.weight > 0.3 &&
      !each.isDrug &&
      presence(each, source.title.stems) < 1 &&
      presence(each, source.stems) === 1,
  );
  if (outcomes.length === 0 || outcomes.some((each) => presence(each, passage.stems) > 0))
    return false;
  return source.passages.some(
    (other) =>
      other.section === "results" &&
      outcomes.every((each) => presence(each, other.stems) === 1) &&
      other.figures.some((stated) => isAlike(stated, figure)) &&
      !claim.figures.some((each) => isDistinctive(each) && statesFigure(other, each)),
  );
}

/** Whether the sources have one of the claim's figures only for another arm or outcome. */
export function misplacesFigures(claim: Claim, sources: ReadSource[]): boolean {
  return claim.figures.some((figure) => {
    if (figure.role !== "quantity") return false;
    const verdicts = sources.flatMap((source) =>
      [source.title, ...source.passages]
        .filter((passage) => statesFigure(passage, figure))
        .map((passage) =>
          [swapsArms, takesNeighbours, borrowsResult].some((errs) =>
            errs(claim, figure, passage, source),
          ),
        ),
    );
    return verdicts.length > 0 && verdicts.every(Boolean);
  });
}
