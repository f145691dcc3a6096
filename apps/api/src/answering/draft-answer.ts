import type { Paper, Sentence } from "@sustento/shared";
import type { Services } from "../services";
import { AnswerFailure } from "./answer-failure";

export interface Brief {
  question: string;
  searchTerms: string[][];
  /** Source n is `papers[n - 1]`. */
  papers: Paper[];
}

export type DropReason = "markers" | "language" | "figures" | "meaning";
export type Verdict = { kept: Sentence } | { dropped: DropReason };

/** One verdict for each sentence of the model's draft, in order, as soon as it is known. */
export function draftAnswer(
  _services: Pick<Services, "settings" | "logger" | "model">,
  _brief: Brief,
  _signal: AbortSignal,
): AsyncIterable<Verdict> {
  throw new AnswerFailure("model_unavailable");
}
