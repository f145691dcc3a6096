import type { Foundation } from "../../services";
import { LiteratureError } from "../literature-error";
import {
  SEARCH_SIZE,
  type LiteratureRecord,
  type LiteratureSearch,
  type LiteratureSource,
} from "../literature-source";
import { MAX_RECORDS_PER_ID, onlyThoseOf, type PaperId } from "../paper-id";
import { isFlagged } from "../records/classify";
import { plainConcepts } from "../search-terms";
import { understoodOf } from "./dropped-words";
import { createEutils } from "./eutils";
import type { TakeTurn } from "./turns";
import { flaggedQuery, idQuery, pubMedWords, searchQuery } from "./write-query";

/** The filter knows of free copies on publishers' sites, which the record itself does not show. */
function asOpenAccess(record: LiteratureRecord): LiteratureRecord {
  return { ...record, paper: { ...record.paper, openAccess: true } };
}

export function createPubMed(
  foundation: Pick<Foundation, "settings" | "clock">,
  takeTurn: TakeTurn,
): LiteratureSource {
  const live = createEutils(foundation, takeTurn);
  // A pasted list of huge records must not slow or sink a fetch that questions share.
  const lookups = createEutils(foundation, takeTurn);
  const broadening = createEutils(foundation, (_purpose, signal) => takeTurn("broadening", signal));
  const background = createEutils(foundation, (_purpose, signal) => takeTurn("background", signal));

  async function bestPmids(search: LiteratureSearch, signal: AbortSignal): Promise<string[]> {
    const { concepts, filters, givesWay } = search;
    if (concepts.length === 0) return [];
    const query = searchQuery(concepts, filters, foundation.clock.now());
    const hits = await (givesWay ? broadening : live).esearch(query, SEARCH_SIZE, signal);
    const understood = understoodOf(concepts, hits);
    if (hits.pmids.length === 0 || understood.concepts.some((terms) => terms.length === 0))
      return [];
    return understood.widened
      ? bestPmids({ ...search, concepts: understood.concepts }, signal)
      : hits.pmids;
  }

  async function pmidsOf(ids: PaperId[], signal: AbortSignal): Promise<string[]> {
    const given = ids.filter(({ kind }) => kind === "pmid").map(({ value }) => value);
    const others = ids.filter(({ kind }) => kind !== "pmid");
    if (others.length === 0) return given;
    const hits = await lookups.esearch(idQuery(others), others.length * MAX_RECORDS_PER_ID, signal);
    return [...given, ...hits.pmids];
  }

  return {
    async search(search, signal) {
      const concepts = plainConcepts(search.concepts, pubMedWords);
      const pmids = await bestPmids({ ...search, concepts }, signal);
      const records = await live.efetch(pmids, signal);
      if (pmids.length > 0 && records.length === 0) throw new LiteratureError("bad_reply");
      return search.filters.openAccess ? records.map(asOpenAccess) : records;
    },

    async find(ids, signal) {
      return onlyThoseOf(ids, await lookups.efetch(await pmidsOf(ids, signal), signal));
    },

    // Few papers are ever flagged, so asking which spares fetching all the rest.
    async findFlagged(ids, signal) {
      if (ids.length === 0) return [];
      const { pmids } = await background.esearch(flaggedQuery(ids), ids.length, signal);
      return onlyThoseOf(ids, await background.efetch(pmids, signal)).filter(isFlagged);
    },
  };
}
