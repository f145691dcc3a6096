import { sources, thesisReferences, type Database } from "@sustento/db";
import { ORIGINS, type Origin } from "@sustento/shared";
import { sql } from "drizzle-orm";
import { identifies, paperIdKey, toPaperId, type PaperId } from "../literature/paper-id";
import type { Services } from "../services";
import { flagCopies } from "./flag-copies";

export const BATCH_SIZE = 200;
const TIME_LIMIT_MS = 45_000;

/** Hops from one key to the next in both indexes, so a paper's many copies cost nothing. */
export async function keysAfter(db: Database, cursor: string): Promise<string[]> {
  const { rows } = await db.execute<{ key: string }>(sql`
    with recursive walk(key, step) as (
      select ${cursor}::text, 0
      union all
      select least(
        (select min(${sources.watchKey}) from ${sources} where ${sources.watchKey} > walk.key),
        (select min(${thesisReferences.watchKey}) from ${thesisReferences}
          where ${thesisReferences.watchKey} > walk.key)
      ), step + 1
      from walk where key is not null and step < ${BATCH_SIZE}
    )
    select key from walk where step > 0 and key is not null order by step`);
  return rows.map(({ key }) => key);
}

function idOf(key: string): PaperId | null {
  const colon = key.indexOf(":");
  return toPaperId(key.slice(0, colon), key.slice(colon + 1));
}

function authorityOn({ kind }: PaperId): Origin {
  return kind === "pmid" ? "pubmed" : "europepmc";
}

export async function checkBatch({ db, literature }: Services, keys: string[]): Promise<void> {
  const allIds = keys.flatMap((key) => idOf(key) ?? []);
  for (const origin of ORIGINS) {
    const ids = allIds.filter((id) => authorityOn(id) === origin);
    const flagged = await literature[origin].findFlagged(ids, AbortSignal.timeout(TIME_LIMIT_MS));
    for (const id of ids) {
      const record = flagged.find(({ paper }) => identifies(id, paper));
      if (record) await flagCopies(db, paperIdKey(id), record.paper);
    }
  }
}
