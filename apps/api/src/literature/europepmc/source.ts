import type { Foundation } from "../../services";
import { SEARCH_SIZE, type LiteratureRecord, type LiteratureSource } from "../literature-source";
import { MAX_RECORDS_PER_ID, onlyThoseOf, type PaperId } from "../paper-id";
import { isFlagged } from "../records/classify";
import { requestText, withOneRetry } from "../request";
import { plainConcepts } from "../search-terms";
import { readEuropePmcRecords } from "./read-reply";
import { idGroups, idQuery, searchQuery } from "./write-query";

export function createEuropePmc({
  settings,
  clock,
}: Pick<Foundation, "settings" | "clock">): LiteratureSource {
  function ask(query: string, most: number, signal: AbortSignal): Promise<LiteratureRecord[]> {
    const fields = new URLSearchParams({
      query,
      format: "json",
      resultType: "core",
      pageSize: String(most),
      email: settings.CONTACT_EMAIL,
    });
    const url = `${settings.EUROPEPMC_URL}/search?${fields.toString()}`;
    return withOneRetry(signal, async () =>
      readEuropePmcRecords(await requestText(url, { signal })),
    );
  }

  async function find(ids: PaperId[], signal: AbortSignal): Promise<LiteratureRecord[]> {
    const records: LiteratureRecord[] = [];
    for (const group of idGroups(ids)) {
      const found = await ask(idQuery(group), group.length * MAX_RECORDS_PER_ID, signal);
      records.push(...onlyThoseOf(group, found));
    }
    return records;
  }

  return {
    async search(search, signal) {
      const concepts = plainConcepts(search.concepts);
      if (concepts.length === 0) return [];
      return ask(searchQuery(concepts, search.filters, clock.now()), SEARCH_SIZE, signal);
    },
    find,
    findFlagged: async (ids, signal) => (await find(ids, signal)).filter(isFlagged),
  };
}
