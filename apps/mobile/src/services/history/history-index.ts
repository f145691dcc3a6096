import { shownQuestion, type Query } from "@sustento/shared";
import type { UserStorage } from "../user-storage";

export interface HistoryEntry extends Pick<
  Query,
  "id" | "question" | "createdAt" | "status" | "shareId" | "followUpOf"
> {
  sourceCount: number;
}

const PREFIX = "history/page/";
// Even a page of the longest questions stays far below Android's 2 MB a key.
const PAGE_SIZE = 100;

export function entryOf(query: Query): HistoryEntry {
  const { id, createdAt, status, shareId, followUpOf } = query;
  return {
    id,
    question: shownQuestion(query),
    createdAt,
    status,
    shareId,
    followUpOf,
    sourceCount: query.sources.length,
  };
}

/** What the History list shows, stored in pages so that one change rewrites one small key. */
interface HistoryIndex {
  load(): Promise<void>;
  get(id: string): HistoryEntry | undefined;
  newestFirst(): HistoryEntry[];
  put(entry: HistoryEntry): void;
  delete(id: string): void;
  /** Stores the changed pages; those that fail are tried again by the next call. */
  flush(): Promise<void>;
}

export function createHistoryIndex(storage: UserStorage): HistoryIndex {
  const pages: Map<string, HistoryEntry>[] = [];
  const pageOf = new Map<string, number>();
  const changed = new Set<number>();

  function place(entry: HistoryEntry, page: number): void {
    (pages[page] ??= new Map()).set(entry.id, entry);
    pageOf.set(entry.id, page);
  }

  function pageWithRoom(): number {
    return (pages.at(-1)?.size ?? PAGE_SIZE) < PAGE_SIZE ? pages.length - 1 : pages.length;
  }

  return {
    async load() {
      for (const [key, entries] of await storage.readAll<HistoryEntry[]>(PREFIX)) {
        for (const entry of entries) place(entry, Number(key.slice(PREFIX.length)));
      }
    },
    get: (id) => pages[pageOf.get(id) ?? -1]?.get(id),
    newestFirst: () =>
      pages
        .flatMap((page) => [...page.values()])
        .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)),
    put(entry) {
      const page = pageOf.get(entry.id) ?? pageWithRoom();
      place(entry, page);
      changed.add(page);
    },
    delete(id) {
      const page = pageOf.get(id);
      if (page === undefined) return;
      pages[page]?.delete(id);
      pageOf.delete(id);
      changed.add(page);
    },
    async flush() {
      const due = [...changed];
      changed.clear();
      try {
        await storage.write(due.map((page) => [PREFIX + page, [...(pages[page]?.values() ?? [])]]));
      } catch (error) {
        for (const page of due) changed.add(page);
        throw error;
      }
    },
  };
}
