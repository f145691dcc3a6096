import {
  accountEndpoints,
  authEndpoints,
  queryEndpoints,
  shareEndpoints,
  type Endpoint,
  type ErrorCode,
  type ParsedInputOf,
  type Query,
  type QueryEvent,
  type ReplyOf,
} from "@sustento/shared";
import { BackendRefusal, BackendUnreachable, type StreamRequest } from "@/services/backend";
import { anAccount } from "./an-account";

export function refusal(
  status: number,
  code: ErrorCode,
  message: string = code,
  runningId?: string,
) {
  return new BackendRefusal(status, { code, message, runningId });
}

/** A server with one canned user. `on` adds an endpoint or changes what one answers. */
export function createMemoryBackend() {
  const handlers = new Map<Endpoint, (input: never) => unknown>();
  const changes: { id: string; query: Query | null }[] = [];
  const events = new Map<string, QueryEvent[]>();
  const listeners = new Set<() => void>();

  const backend = {
    url: "https://sustento.example",
    reachable: true,
    account: anAccount(),
    calls: [] as { endpoint: Endpoint; input: unknown }[],

    on<E extends Endpoint>(
      endpoint: E,
      handler: (input: ParsedInputOf<E>) => ReplyOf<E> | Promise<ReplyOf<E>>,
    ) {
      handlers.set(endpoint, handler);
    },
    inputsTo: (endpoint: Endpoint) =>
      backend.calls.filter((call) => call.endpoint === endpoint).map((call) => call.input),
    putQuery: (query: Query) => void changes.push({ id: query.id, query }),
    emit(queryId: string, ...emitted: QueryEvent[]) {
      events.set(queryId, [...(events.get(queryId) ?? []), ...emitted]);
      listeners.forEach((listener) => listener());
    },

    async call(endpoint: Endpoint, input: unknown) {
      if (!backend.reachable) throw new BackendUnreachable();
      const handler = handlers.get(endpoint);
      if (!handler) throw new Error(`Nothing answers ${endpoint.method} ${endpoint.path}`);
      backend.calls.push({ endpoint, input });
      return endpoint.reply.parse(await handler(endpoint.input.parse(input) as never));
    },
    async stream({ queryId, lastEventId, onEvent, signal }: StreamRequest) {
      if (!backend.reachable) throw new BackendUnreachable();
      let sent = lastEventId;
      await new Promise<void>((resolve) => {
        const end = () => {
          listeners.delete(deliver);
          resolve();
        };
        const deliver = () => {
          for (const event of events.get(queryId)?.slice(sent) ?? []) {
            onEvent(event, ++sent);
            if (event.event === "done") end();
          }
        };
        listeners.add(deliver);
        signal.addEventListener("abort", end);
        deliver();
      });
    },
  };

  function findQuery(id: string) {
    const query = changes.findLast((change) => change.id === id)?.query;
    if (!query) throw refusal(404, "not_found");
    return query;
  }

  backend.on(accountEndpoints.read, () => backend.account);
  backend.on(authEndpoints.signOut, () => undefined);
  backend.on(shareEndpoints.list, () => ({ shares: [] }));
  backend.on(queryEndpoints.read, ({ id }) => findQuery(id));
  backend.on(
    queryEndpoints.remove,
    ({ id }) => void changes.push({ id: findQuery(id).id, query: null }),
  );
  backend.on(queryEndpoints.changes, ({ cursor }) => {
    const end = Math.min(cursor + 50, changes.length);
    const latest = [...new Map(changes.slice(cursor, end).map(({ id, query }) => [id, query]))];
    return {
      queries: latest.flatMap(([, query]) => query ?? []),
      deletedIds: latest.flatMap(([id, query]) => (query ? [] : id)),
      cursor: end,
      more: end < changes.length,
    };
  });
  return backend;
}

export type MemoryBackend = ReturnType<typeof createMemoryBackend>;
