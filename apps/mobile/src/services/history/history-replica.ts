import { isRunning, queryEndpoints, type Query } from "@sustento/shared";
import { createStore, type StoreApi } from "zustand";
import type { UserApi } from "../user-api";
import { ignoreFullStore, type UserStorage } from "../user-storage";
import { createHistoryIndex, entryOf, type HistoryEntry } from "./history-index";

const CURSOR_KEY = "history/cursor";

function answerKey(id: string): string {
  return `answer/${id}`;
}

interface HistoryState {
  /** Newest first, pending deletions still included; null until the stored list is read. */
  entries: HistoryEntry[] | null;
  /** Whether the server was ever heard, so that an empty list means an empty history. */
  everPulled: boolean;
}

/** The phone's copy of the user's queries. The server is authoritative. */
export interface HistoryReplica {
  store: StoreApi<HistoryState>;
  /** A finished query with its abstracts, if the phone holds it. */
  read(id: string): Promise<Query | null>;
  /** Keeps a query that arrived outside a pull, as from its stream. */
  save(query: Query): Promise<void>;
  pull(): Promise<void>;
  /** Those of `keys` that hold answers, oldest first. */
  expendable(keys: string[]): string[];
}

interface Parts {
  api: UserApi;
  storage: UserStorage;
  onPulled: (queries: Query[], deletedIds: string[]) => void;
}

export function createHistoryReplica({ api, storage, onPulled }: Parts): HistoryReplica {
  const store = createStore<HistoryState>(() => ({ entries: null, everPulled: false }));
  const index = createHistoryIndex(storage);
  const deleted = new Set<string>();
  let cursor = 0;

  const loaded = Promise.all([storage.read<number>(CURSOR_KEY), index.load()]).then(([stored]) => {
    cursor = stored ?? 0;
    store.setState({ entries: index.newestFirst(), everPulled: stored !== null });
  });

  // A pull and a stream can cross: neither may bring back what the other saw end.
  function isOutdated(query: Query): boolean {
    const known = index.get(query.id);
    return (
      deleted.has(query.id) || (isRunning(query.status) && !!known && !isRunning(known.status))
    );
  }

  async function apply(arrived: Query[], deletedIds: string[]): Promise<void> {
    for (const id of deletedIds) {
      deleted.add(id);
      index.delete(id);
    }
    const queries = arrived.filter((query) => !isOutdated(query));
    for (const query of queries) index.put(entryOf(query));
    if (queries.length + deletedIds.length > 0) store.setState({ entries: index.newestFirst() });

    const finished = queries.filter((query) => !isRunning(query.status));
    await Promise.all([
      storage.remove(deletedIds.map(answerKey)),
      storage.write(finished.map((query) => [answerKey(query.id), query])).catch(ignoreFullStore),
      index.flush(),
    ]);
  }

  return {
    store,
    read: (id) => storage.read<Query>(answerKey(id)),
    async save(query) {
      await loaded;
      await apply([query], []).catch(ignoreFullStore);
    },
    async pull() {
      await loaded;
      for (let more = true; more;) {
        const page = await api.call(queryEndpoints.changes, { cursor });
        await apply(page.queries, page.deletedIds)
          .then(() => storage.write([[CURSOR_KEY, page.cursor]]))
          .catch(ignoreFullStore);
        onPulled(page.queries, page.deletedIds);
        ({ cursor, more } = page);
      }
      store.setState({ everPulled: true });
    },
    expendable(keys) {
      const held = new Set(keys);
      return index
        .newestFirst()
        .map((entry) => answerKey(entry.id))
        .filter((key) => held.has(key))
        .reverse();
    },
  };
}
