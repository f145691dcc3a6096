import type { Filters, Origin, Paper } from "@sustento/shared";
import type { Services } from "../services";
import { planSearch } from "./plan/plan-search";
import { rankPapers } from "./rank/rank-papers";
import { requiredConcepts } from "./search/rounds";
import { searchLiterature } from "./search/search-literature";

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

export async function findSources(
  services: Pick<Services, "settings" | "logger" | "model" | "literature">,
  inquiry: Inquiry,
  signal: AbortSignal,
): Promise<Findings> {
  const plan = await planSearch(services, inquiry, signal);
  const { concepts, restatement } = plan;
  if (concepts.length === 0) {
    return { papers: [], searchTerms: [], restatement, unavailableOrigins: [] };
  }
  const found = await searchLiterature(services, { concepts, filters: inquiry.filters }, signal);
  return {
    papers: rankPapers(found.candidates, plan),
    searchTerms: requiredConcepts(concepts).map((concept) => concept.terms),
    restatement,
    unavailableOrigins: found.unavailableOrigins,
  };
}
