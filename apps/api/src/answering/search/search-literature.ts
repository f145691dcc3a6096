import { ORIGINS, type Filters, type Origin } from "@sustento/shared";
import { AnswerFailure } from "../answer-failure";
import type { Concept } from "../plan/concept";
import { accompanied, onTopic } from "../rank/coverage";
import { mergeHits, type Candidate, type Hit } from "../rank/merge-hits";
import { SOURCE_COUNT } from "../rank/rank-papers";
import { askDatabases, type Searcher } from "./ask-databases";
import { searchRounds } from "./rounds";

interface Harvest {
  candidates: Candidate[];
  unavailableOrigins: Origin[];
}

/** Searches, broadening the concepts but never the filters, until there are enough papers. */
export async function searchLiterature(
  searcher: Searcher,
  plan: { concepts: Concept[]; filters: Filters },
  signal: AbortSignal,
): Promise<Harvest> {
  const lateAt = performance.now() + searcher.settings.LITERATURE_PATIENCE_MS;
  const hits: Hit[] = [];
  const contributors = new Set<Origin>();
  let origins: readonly Origin[] = ORIGINS;
  let found: Candidate[] = [];
  let candidates: Candidate[] = [];
  const canAnswer = (): boolean => candidates.length >= SOURCE_COUNT.min;

  for (const [round, concepts] of searchRounds(plan.concepts).entries()) {
    const givesWay = round > 0 && origins.length > 1;
    const search = { concepts, filters: plan.filters, givesWay, origins, dispensable: canAnswer() };
    const replies = await askDatabases(searcher, search, signal);
    origins = origins.filter((origin) => replies.has(origin));
    for (const origin of origins) {
      const records = replies.get(origin) ?? [];
      if (records.length > 0) contributors.add(origin);
      records.forEach((record, rank) => hits.push({ record, round, rank }));
    }
    found = mergeHits(hits);
    candidates = onTopic(found, plan.concepts);
    const isLate = canAnswer() && performance.now() > lateAt;
    if (origins.length === 0 || candidates.length >= SOURCE_COUNT.max || isLate) break;
  }

  candidates = accompanied(candidates, found, plan.concepts);
  if (origins.length === 0 && !canAnswer()) throw new AnswerFailure("search_unavailable");
  const served = canAnswer() ? [...origins, ...contributors] : origins;
  return { candidates, unavailableOrigins: ORIGINS.filter((origin) => !served.includes(origin)) };
}
