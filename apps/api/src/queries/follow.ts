import { queries } from "@sustento/db";
import { isRunning, type Query } from "@sustento/shared";
import { eq } from "drizzle-orm";
import type { Runtime } from "../services";
import { eventsAfter, type NumberedEvent } from "./events";
import { loadQueries, toQuery } from "./load";
import { progressTopic } from "./running";

/** Only a net under lost wake-ups. */
const POLL_MS = 3500;

/** Yields each new event until the query ends, is deleted, or the signal aborts. */
export async function* followQuery(
  { db, wakeups }: Runtime,
  opened: Query,
  lastEventId: number,
  signal: AbortSignal,
): AsyncGenerator<NumberedEvent> {
  const progress = wakeups.watch(progressTopic(opened.id), signal);
  const thisQuery = eq(queries.id, opened.id);
  let { sources } = opened;
  let lastId = lastEventId;
  do {
    const [row] = await db.select().from(queries).where(thisQuery);
    if (!row) return;
    // Sources are most of the bytes and are frozen once found, so they are read only once.
    if (sources.length === 0 && row.status !== "searching") {
      const [whole] = await loadQueries(db, thisQuery);
      if (!whole) return;
      sources = whole.sources;
    }
    const events = eventsAfter(lastId, toQuery(row, sources, null), row.withdrawnSentences);
    lastId = events.at(-1)?.id ?? lastId;
    yield* events;
    if (!isRunning(row.status)) return;
  } while (await progress.next(POLL_MS));
}
