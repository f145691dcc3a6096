import { queries, sources, type Database } from "@sustento/db";
import type { Paper, Sentence } from "@sustento/shared";
import { and, getTableColumns, isNull, sql } from "drizzle-orm";
import { wake } from "../lib/wakeups";
import type { QueryRow } from "./load";
import { NoLongerRunning, progressTopic, stillRunning } from "./running";
import type { SearchNotes } from "./settle";

// Someone is waiting on each of these writes, so each is a single statement.

export type StartedQuery = QueryRow & { queuedMs: number };

/** Undefined when the query was deleted or timed out while it waited. */
export async function startQuery(db: Database, queryId: string): Promise<StartedQuery | undefined> {
  const [query] = await db
    .update(queries)
    .set({ startedAt: sql`now()`, heartbeatAt: sql`now()` })
    .where(and(stillRunning(queryId), isNull(queries.startedAt)))
    .returning({
      ...getTableColumns(queries),
      queuedMs: sql`extract(epoch from now() - ${queries.createdAt}) * 1000`.mapWith(Number),
    });
  return query;
}

export async function publishSources(
  db: Database,
  queryId: string,
  papers: Paper[],
  notes: SearchNotes,
): Promise<void> {
  const startDrafting = db
    .update(queries)
    .set({ ...notes, status: "drafting" })
    .where(stillRunning(queryId))
    .returning({ id: queries.id, woken: wake(progressTopic(queryId)) });
  const { rowCount } = await db.execute(sql`
    with query as (${startDrafting.getSQL()})
    insert into ${sources} (query_id, number, paper)
    select query.id, found.number, found.paper
    from query, jsonb_array_elements(${JSON.stringify(papers)}::jsonb) with ordinality found(paper, number)`);
  if (!rowCount) throw new NoLongerRunning();
}

export async function publishSentence(
  db: Database,
  queryId: string,
  sentence: Sentence,
): Promise<void> {
  const [query] = await db
    .update(queries)
    .set({ sentences: sql`${queries.sentences} || ${JSON.stringify([sentence])}::jsonb` })
    .where(stillRunning(queryId))
    .returning({ woken: wake(progressTopic(queryId)) });
  if (!query) throw new NoLongerRunning();
}
