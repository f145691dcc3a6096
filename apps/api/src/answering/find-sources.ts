import type { Filters, Origin, Paper } from "@sustento/shared";
import { planSearch, type Planner } from "./plan/plan-search";
import { widened } from "./plan/widen";
import { rankPapers } from "./rank/rank-papers";
import type { Searcher } from "./search/ask-databases";
import { shownTerms } from "./search/rounds";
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
  services: Planner & Searcher,
  inquiry: Inquiry,
  signal: AbortSignal,
): Promise<Findings> {
  const plan = await planSearch(services, inquiry, signal);
  const { restatement } = plan;
  const concepts = plan.concepts.map(widened);
  if (concepts.length === 0) {
    return { papers: [], searchTerms: [], restatement, unavailableOrigins: [] };
  }
  const found = await searchLiterature(services, { concepts, filters: inquiry.filters }, signal);
  return {
    papers: rankPapers(found.candidates, { ...plan, concepts }),
    searchTerms: shownTerms(plan.concepts),
    restatement,
    unavailableOrigins: found.unavailableOrigins,
  };
}
