import { isRunning, type Query, type QueryEvent } from "@sustento/shared";

export type NumberedEvent = QueryEvent & { id: number };

function progressEvents(query: Query): QueryEvent[] {
  const { status, sources, searchTerms, unavailableOrigins, restatement } = query;
  const events: QueryEvent[] = [{ event: "status", data: { status: "searching" } }];
  if (sources.length > 0 || status === "no_sources")
    events.push({
      event: "sources",
      data: { sources, searchTerms, unavailableOrigins, restatement },
    });
  if (sources.length > 0) events.push({ event: "status", data: { status: "drafting" } });
  return events.concat(query.sentences.map((data) => ({ event: "sentence", data })));
}

/**
 * What a reader who has seen `lastId` is still owed. Events are read off the query itself, which
 * only grows, so every process numbers them alike. The exception is a failed draft: its sentences
 * are never sent again, and `done` follows however many of them this reader saw.
 */
export function eventsAfter(lastId: number, query: Query, withdrawn: number): NumberedEvent[] {
  const events = progressEvents(query).map((event, index) => ({ ...event, id: index + 1 }));
  if (!isRunning(query.status)) {
    const { status, failure, countedAgainstQuota, answerText, droppedSentences } = query;
    const withdrawnSeen = Math.min(Math.max(lastId - events.length, 0), withdrawn);
    events.push({
      id: events.length + withdrawnSeen + 1,
      event: "done",
      data: { status, failure, countedAgainstQuota, answerText, droppedSentences },
    });
  }
  return events.filter((event) => event.id > lastId);
}
