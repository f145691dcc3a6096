import { deletedQueries, queries, type Database } from "@sustento/db";
import type { queryEndpoints, ReplyOf } from "@sustento/shared";
import { inArray, sql } from "drizzle-orm";
import { loadQueries } from "../queries/load";

const PAGE_SIZE = 50;

export async function readChanges(
  db: Database,
  userId: string,
  cursor: number,
): Promise<ReplyOf<typeof queryEndpoints.changes>> {
  // One statement sees both tables at one moment. Whatever changes after it has a later revision,
  // so the next page brings it.
  const unseen = sql`user_id = ${userId} and revision > ${cursor}`;
  const { rows } = await db.execute<{ id: string; revision: number; deleted: boolean }>(sql`
    select id, revision, false as deleted from ${queries} where ${unseen}
    union all
    select id, revision, true from ${deletedQueries} where ${unseen}
    order by revision limit ${PAGE_SIZE + 1}`);
  const page = rows.slice(0, PAGE_SIZE);
  const changedIds = page.filter((change) => !change.deleted).map((change) => change.id);
  return {
    queries: changedIds.length > 0 ? await loadQueries(db, inArray(queries.id, changedIds)) : [],
    deletedIds: page.filter((change) => change.deleted).map((change) => change.id),
    cursor: page.at(-1)?.revision ?? cursor,
    more: rows.length > PAGE_SIZE,
  };
}
