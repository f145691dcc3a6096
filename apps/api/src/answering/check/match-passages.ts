import { coverage, presence } from "./concepts";
import { amountOf } from "./figures/derived-figures";
import type { Section } from "./passages";
import { statesFigure, type Claim, type ClaimedFigure } from "./read-claim";
import type { ReadPassage, ReadSource } from "./read-source";

export interface Match {
  passage: ReadPassage;
  /** What the passage holds of each of the claim's concepts, then of each of its figures. */
  points: number[];
  score: number;
  figures: ClaimedFigure[];
}

/** An aim names the same things as the finding, and supports nothing. */
const TRUST: Record<Section, number> = {
  results: 1,
  conclusions: 1,
  unlabelled: 0.95,
  methods: 0.8,
  background: 0.6,
  notes: 0,
};

export const sum = (numbers: number[]): number => numbers.reduce((a, b) => a + b, 0);

/** "12 semanas" recurs all over an abstract, where "0,74" points at one sentence. */
export function isDistinctive(figure: ClaimedFigure): boolean {
  const amount = amountOf(figure);
  if (figure.role !== "quantity") return false;
  return (
    !Number.isInteger(amount) ||
    figure.unit?.kind === "percent" ||
    (amount > 20 && (!figure.unit || figure.unit.kind === "people"))
  );
}

/** A source's passages, closest to the claim first. What few passages hold counts for more. */
export function matchPassages(claim: Claim, source: ReadSource): Match[] {
  const weights = [
    ...claim.concepts.map(({ weight }) => 0.5 + Math.min(weight, 0.5)),
    ...claim.figures.map((figure) => (isDistinctive(figure) ? 2.5 : 1)),
  ];
  const found = source.passages.map((passage) => {
    const figures = claim.figures.filter((figure) => statesFigure(passage, figure, source));
    const held = [
      ...claim.concepts.map((concept) => presence(concept, passage.stems) ** 2),
      ...claim.figures.map((figure) => Number(figures.includes(figure))),
    ];
    return { passage, figures, held };
  });
  const worth = weights.map(
    (weight, at) => weight / Math.sqrt(Math.max(1, sum(found.map(({ held }) => held[at] ?? 0)))),
  );
  return found
    .map(({ passage, figures, held }) => {
      const points = held.map((share, at) => share * (worth[at] ?? 0));
      return { passage, figures, points, score: sum(points) * TRUST[passage.section] };
    })
    .sort((a, b) => b.score - a.score || TRUST[b.passage.section] - TRUST[a.passage.section]);
}

/** The closest passage, unless it holds too little of the claim: a wrong one is worse than none. */
export function supportingPassage(claim: Claim, matches: Match[]): ReadPassage | null {
  const [best] = matches;
  if (!best?.score) return null;
  const covered = coverage(claim.concepts, best.passage.stems);
  const hasFigure = ({ figures }: Match): boolean => figures.some(isDistinctive);
  if (hasFigure(best)) return covered > 0 || best.figures.length > 1 ? best.passage : null;
  if (matches.some(hasFigure)) return null;
  return covered >= (best.figures.length > 0 ? 0.3 : 0.45) ? best.passage : null;
}
