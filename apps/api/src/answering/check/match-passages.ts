import { coverage, presence, type Concept } from "./concepts";
import { amountOf } from "./figures/derived-figures";
import type { Language } from "./figures/number-words";
import { EFFECT, type Section } from "./passages";
import { statesFigure, type Claim, type ClaimedFigure } from "./read-claim";
import type { ReadPassage, ReadSource } from "./read-source";
import { clausesOf, stancesOf, type Stance } from "./stance";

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

/** What the title says goes without saying in a finding, so the rest of a claim counts for more. */
export function inContext(concept: Concept, source: ReadSource): Concept {
  const weight = 0.5 + Math.min(concept.weight, 0.5);
  const isGiven =
    presence(concept, source.title.stems) === 1 || presence(concept, source.stems) === 0;
  return { ...concept, weight: isGiven ? weight / 2 : weight };
}

const NO_FINDING = 0.6;
const CONTRARY = 0.55;

const stancesIn = (sentence: string, language: Language): Stance[] =>
  clausesOf(sentence, language).flatMap((clause) => stancesOf(clause, language));

/** A claim that reports a finding rests on a passage that reports one, best of the same sort. */
function agreement(claimed: Stance[], passage: ReadPassage): number {
  if (claimed.length === 0) return 1;
  const stated = stancesIn(passage.text, "en");
  if (stated.length === 0) return EFFECT.test(passage.text) ? 0.9 : NO_FINDING;
  if (stated.some((stance) => claimed.includes(stance))) return 1;
  return stated.every((stance) => stance === "none") ? CONTRARY : 0.9;
}

/** A source's passages, closest to the claim first. What few passages hold counts for more. */
export function matchPassages(claim: Claim, source: ReadSource): Match[] {
  const weights = [
    ...claim.concepts.map((concept) => inContext(concept, source).weight),
    ...claim.figures.map((figure) => (isDistinctive(figure) ? 2.5 : 1)),
  ];
  const found = source.passages.map((passage) => {
    const figures = claim.figures.filter((figure) => statesFigure(passage, figure));
    const held = [
      ...claim.concepts.map((concept) => presence(concept, passage.stems) ** 2),
      ...claim.figures.map((figure) => Number(figures.includes(figure))),
    ];
    return { passage, figures, held };
  });
  const worth = weights.map(
    (weight, at) => weight / Math.sqrt(Math.max(1, sum(found.map(({ held }) => held[at] ?? 0)))),
  );
  const stances = stancesIn(claim.text, "es");
  return found
    .map(({ passage, figures, held }) => {
      const points = held.map((share, at) => share * (worth[at] ?? 0));
      const score = sum(points) * TRUST[passage.section] * agreement(stances, passage);
      return { passage, figures, points, score };
    })
    .sort((a, b) => b.score - a.score || TRUST[b.passage.section] - TRUST[a.passage.section]);
}

/** A result that shares only the title's words with a claim that says more. */
function isAboutAnotherOutcome(claim: Claim, best: Match, source: ReadSource): boolean {
  const own = claim.concepts.filter(
    (each) => !each.isReport && each.weight > 0.1 && presence(each, source.title.stems) < 1,
  );
  return (
    best.figures.length === 0 &&
    best.passage.section !== "conclusions" &&
    own.some(({ weight }) => weight > 0.3) &&
    coverage(own, best.passage.stems) === 0
  );
}

/** The closest passage, unless it holds too little of the claim: a wrong one is worse than none. */
export function supportingPassage(
  claim: Claim,
  matches: Match[],
  source: ReadSource,
): ReadPassage | null {
  const [best] = matches;
  if (!best?.score) return null;
  const covered = coverage(
    claim.concepts.map((each) => inContext(each, source)),
    best.passage.stems,
  );
  const hasFigure = ({ figures }: Match): boolean => figures.some(isDistinctive);
  if (hasFigure(best)) return covered > 0 || best.figures.length > 1 ? best.passage : null;
  const agrees = agreement(stancesIn(claim.text, "es"), best.passage);
  const isPlanOnly = agrees === NO_FINDING && TRUST[best.passage.section] < 1;
  if (agrees === CONTRARY || isPlanOnly || matches.some(hasFigure)) return null;
  if (isAboutAnotherOutcome(claim, best, source)) return null;
  return covered >= (best.figures.length > 0 ? 0.3 : 0.45) ? best.passage : null;
}
