import { queries, sources, type Database } from "@sustento/db";
import { isRunning } from "@sustento/shared";
import { eq, sql } from "drizzle-orm";
import { prepared } from "../lib/prepared";
import type { Runtime } from "../services";
import { eventsAfter, SOURCES_EVENT_ID, type NumberedEvent } from "./events";
import { itsSources, toQuery, type SourceRow } from "./load";
import { progressTopic } from "./running";

/** Only a net under lost wake-ups. */
const POLL_MS = 3500;

// Sources are most of the bytes and are frozen once found, so each reader fetches them only once.
const selectProgress = prepared((db) =>
  db
    .select({
      row: queries,
      hasSources: sql<boolean>`exists (select from ${sources} where query_id = ${queries}.id)`,
      found: sql<
        SourceRow[]
      >`case when ${sql.placeholder("withSources")} then ${itsSources} else '[]' end`,
    })
    .from(queries)
    .where(eq(queries.id, sql.placeholder("queryId")))
    .prepare("select_progress"),
);

async function readNews(
  db: Database,
  queryId: string,
  lastId: number,
): Promise<{ events: NumberedEvent[]; isOver: boolean }> {
  const withSources = lastId < SOURCES_EVENT_ID;
  const [progress] = await selectProgress(db).execute({ queryId, withSources });
  if (!progress) return { events: [], isOver: true };
  const { row, found, hasSources } = progress;
  const { status, withdrawnSentences } = row;
  const query = toQuery(row, found, null);
  return {
    events: eventsAfter(lastId, { query, hasSources, withdrawnSentences }),
    isOver: !isRunning(status),
  };
}

/** Yields each new event until the query ends, is deleted, or the signal aborts. */
export async function* followQuery(
  { db, wakeups }: Runtime,
  queryId: string,
  lastEventId: number,
  signal: AbortSignal,
): AsyncGenerator<NumberedEvent> {
  const progress = wakeups.watch(progressTopic(queryId), signal);
  let lastId = lastEventId;
  do {
    const { events, isOver } = await readNews(db, queryId, lastId);
    // Taken off the list, so that a waiting stream holds none of what it sent.
    for (let event = events.shift(); event; event = events.shift()) {
      lastId = event.id;
      yield event;
    }
    if (isOver) return;
  } while (await progress.next(POLL_MS));
}
