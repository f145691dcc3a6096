import type { Filters, Origin, Paper } from "@sustento/shared";
import type { Services } from "../services";
import { AnswerFailure } from "./answer-failure";

export interface Inquiry {
  question: string;
  /** The question that this one follows up. */
  earlierQuestion: string | null;
  filters: Filters;
}

export interface Findings {
  /** At most eight, best first; empty when fewer than two are usable. */
  papers: Paper[];
  searchTerms: string[][];
  restatement: string | null;
  unavailableOrigins: Origin[];
}

export function findSources(
  _services: Pick<Services, "settings" | "logger" | "model" | "literature">,
  _inquiry: Inquiry,
  _signal: AbortSignal,
): Promise<Findings> {
  return Promise.reject(new AnswerFailure("search_unavailable"));
}
