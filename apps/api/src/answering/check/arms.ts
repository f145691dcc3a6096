import { stemsOf } from "../glossary/stems";
import { isSameStem, type Concept } from "./concepts";

const COMPARATORS = stemsOf("placebo control controls controles sham");

/** The trial arms that a text mentions, in order: the drugs among `concepts`, and the control. */
export function armsIn(stems: string[], concepts: Concept[]): string[] {
  const drugs = concepts.filter(({ weight }) => weight === 1);
  return stems.flatMap((stem) => {
    if (COMPARATORS.includes(stem)) return "control";
    const named = drugs.find(({ wordings }) =>
      wordings.some(([first = ""]) => isSameStem(first, stem)),
    );
    return named?.spanish ?? [];
  });
}
