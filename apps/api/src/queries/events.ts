import { isRunning, type Query, type QueryEvent } from "@sustento/shared";

export type NumberedEvent = QueryEvent & { id: number };

export const SOURCES_EVENT_ID = 2;

interface Progress {
  /** It needs its sources only for a reader who has yet to get them. */
  query: Query;
  hasSources: boolean;
  withdrawnSentences: number;
}

function progressEvents({ query, hasSources }: Progress): QueryEvent[] {
  const { status, sources, searchTerms, unavailableOrigins, restatement } = query;
  const events: QueryEvent[] = [{ event: "status", data: { status: "searching" } }];
  if (hasSources || status === "no_sources")
    events.push({
      event: "sources",
      data: { sources, searchTerms, unavailableOrigins, restatement },
    });
  if (hasSources) events.push({ event: "status", data: { status: "drafting" } });
  return events.concat(query.sentences.map((data) => ({ event: "sentence", data })));
}

/**
 * What a reader who has seen `lastId` is still owed. Events are read off the query itself, which
 * only grows, so every process numbers them alike. The exception is a failed draft: its sentences
 * are never sent again, and `done` follows however many of them this reader saw.
 */
export function eventsAfter(lastId: number, progress: Progress): NumberedEvent[] {
  const events = progressEvents(progress).map((event, index) => ({ ...event, id: index + 1 }));
  const { status, failure, countedAgainstQuota, answerText, droppedSentences } = progress.query;
  if (!isRunning(status)) {
    const seenBeyond = Math.max(lastId - events.length, 0);
    events.push({
      id: events.length + Math.min(seenBeyond, progress.withdrawnSentences) + 1,
      event: "done",
      data: { status, failure, countedAgainstQuota, answerText, droppedSentences },
    });
  }
  return events.filter((event) => event.id > lastId);
}
