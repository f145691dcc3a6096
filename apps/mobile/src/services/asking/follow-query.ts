import {
  applyQueryEvent,
  isRunning,
  queryEndpoints,
  type Query,
  type QueryEvent,
} from "@sustento/shared";
import type { FetchQueryOptions, QueryKey } from "@tanstack/react-query";
import { BackendUnreachable } from "../backend";
import { cacheKeys } from "../cache-keys";
import type { UserSpace } from "../user-space";

/** How far into a query's events the phone has read. */
export interface Position {
  lastEventId: number;
  sentences: number;
  /** The current connection has brought an event. */
  flowing: boolean;
}

const START: Position = { lastEventId: 0, sentences: 0, flowing: false };

export function positionKey(id: string | undefined): QueryKey {
  return ["query-position", id];
}

/** Reads the phone's copy first. From then on its stream and the history's sync keep it fresh. */
export function savedQueryOptions(
  { api, history }: UserSpace,
  id: string,
): FetchQueryOptions<Query> {
  return {
    queryKey: cacheKeys.query(id),
    async queryFn() {
      const saved = await history.read(id);
      if (saved) return saved;
      const query = await api.call(queryEndpoints.read, { id });
      await history.save(query);
      return query;
    },
    networkMode: "always",
    staleTime: Infinity,
  };
}

// After a restart the events replay from the first one, over a snapshot that holds some of them.
function alreadyHolds(query: Query, { event, data }: QueryEvent, position: Position): boolean {
  if (event === "sentence") return position.sentences <= query.sentences.length;
  return event === "status" && data.status === "searching";
}

/**
 * Streams a query into the cache over one connection, and saves it when it ends.
 * Rejects if the connection ends first; the next call resumes where this one stopped.
 */
export async function followQuery(
  space: UserSpace,
  id: string,
  signal: AbortSignal,
): Promise<Query> {
  const { api, history, queryClient } = space;
  let position = queryClient.getQueryData<Position>(positionKey(id)) ?? START;
  queryClient.setQueryData(positionKey(id), { ...position, flowing: false });
  let query = await queryClient.fetchQuery(savedQueryOptions(space, id));

  function onEvent(event: QueryEvent, eventId: number): void {
    if (signal.aborted) return;
    const sentences = position.sentences + (event.event === "sentence" ? 1 : 0);
    position = { lastEventId: eventId, sentences, flowing: true };
    queryClient.setQueryData(positionKey(id), position);
    if (alreadyHolds(query, event, position)) return;
    query = applyQueryEvent(query, event);
    // A sync may have brought the finished query ahead of its stream.
    queryClient.setQueryData<Query>(cacheKeys.query(id), (held) =>
      held && !isRunning(held.status) ? held : query,
    );
  }

  if (isRunning(query.status)) {
    await api.stream({ queryId: id, lastEventId: position.lastEventId, onEvent, signal });
  }
  if (isRunning(query.status)) throw new BackendUnreachable("The stream ended before the query");
  await history.save(query);
  return query;
}
