import { stemsOf } from "../glossary/stems";
import { isSameStem, type Concept } from "./concepts";

const COMPARATORS = stemsOf("placebo control controls controles sham");
const ABOUT_BOTH = /\([^()]{0,40}\b(ratio|difference)\b/g;
/** Wordings that name the comparator first, or whose figures need not follow their arms' order. */
const REORDERING =
  /\bfrom\b|^\W*(\w+, )?((as|when) )?(compared|in comparison|relative to|versus|frente|comparad|en comparaci|respecto)|\bdel? [\d,.]+\D{0,25} al? \d/i;

/** The trial arms that a text mentions, in order: the treatments among `concepts`, and the control. */
export function armsIn(text: string, concepts: Concept[]): string[] {
  const treatments = concepts.filter(({ isDrug }) => isDrug);
  return stemsOf(text).flatMap((stem) => {
    if (COMPARATORS.includes(stem)) return "control";
    const named = treatments.find(({ wordings }) =>
      wordings.some(([first = ""]) => isSameStem(first, stem)),
    );
    return named?.spanish ?? [];
  });
}

/** Whether two texts compare the same two arms in the same order; null when that is not plain. */
export function areArmsInOrder(
  claim: string,
  passage: string,
  concepts: Concept[],
): boolean | null {
  if (REORDERING.test(claim) || REORDERING.test(passage)) return null;
  const [ours = [], theirs = []] = [claim, passage].map((text) =>
    armsIn(text.replace(ABOUT_BOTH, ""), concepts),
  );
  const isPair = ours.length === 2 && theirs.length === 2 && ours[0] !== ours[1];
  return isPair && ours.every((arm) => theirs.includes(arm)) ? ours[0] === theirs[0] : null;
}
