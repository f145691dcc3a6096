import { queries, sources, type Database } from "@sustento/db";
import type { Paper, Sentence } from "@sustento/shared";
import { and, getTableColumns, isNull, sql } from "drizzle-orm";
import { prepared } from "../lib/prepared";
import { wake } from "../lib/wakeups";
import type { QueryRow } from "./load";
import { NoLongerRunning, progressTopic, stillRunning } from "./running";
import type { SearchNotes } from "./settle";

// Someone is waiting on each of these writes, so each is a single statement.

export type StartedQuery = QueryRow & { queuedMs: number };

const givenQuery = stillRunning(sql.placeholder("queryId"));

const start = prepared((db) =>
  db
    .update(queries)
    .set({ startedAt: sql`now()`, heartbeatAt: sql`now()` })
    .where(and(givenQuery, isNull(queries.startedAt)))
    .returning({
      ...getTableColumns(queries),
      queuedMs: sql`extract(epoch from now() - ${queries.createdAt}) * 1000`.mapWith(Number),
    })
    .prepare("start_query"),
);

/** Undefined when the query was deleted or timed out while it waited. */
export async function startQuery(db: Database, queryId: string): Promise<StartedQuery | undefined> {
  const [query] = await start(db).execute({ queryId });
  return query;
}

const beat = prepared((db) =>
  db
    .update(queries)
    .set({ heartbeatAt: sql`now()` })
    .where(givenQuery)
    .prepare("beat"),
);

/** False once the query is no longer running. */
export async function recordHeartbeat(db: Database, queryId: string): Promise<boolean> {
  const { rowCount } = await beat(db).execute({ queryId });
  return rowCount === 1;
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

const appendSentence = prepared((db) =>
  db
    .update(queries)
    .set({ sentences: sql`${queries.sentences} || ${sql.placeholder("added")}::jsonb` })
    .where(givenQuery)
    .returning({ woken: wake(sql.placeholder("topic")) })
    .prepare("append_sentence"),
);

export async function publishSentence(
  db: Database,
  queryId: string,
  sentence: Sentence,
): Promise<void> {
  const added = JSON.stringify([sentence]);
  const [query] = await appendSentence(db).execute({
    queryId,
    added,
    topic: progressTopic(queryId),
  });
  if (!query) throw new NoLongerRunning();
}
