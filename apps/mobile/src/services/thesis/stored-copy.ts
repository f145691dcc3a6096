import type { CollectionOutline, Paper } from "@sustento/shared";
import type { UserStorage } from "../user-storage";

const PAPERS = "thesis/paper/";
const OUTLINES = "thesis/collection/";
const BOOKMARK = "thesis/bookmark";

/** How far the copy has got. */
export interface Bookmark {
  cursor: number;
  /** This phone's operations that the copy already shows, though the outbox may still list them. */
  heldOperations: readonly string[];
}

export interface ThesisCopy {
  /** By the id of their reference. */
  papers: ReadonlyMap<string, Paper>;
  outlines: ReadonlyMap<string, CollectionOutline>;
  /** Null until the server is first heard. */
  bookmark: Bookmark | null;
}

interface StoredCopy {
  readBookmark(): Promise<Bookmark | null>;
  read(): Promise<ThesisCopy>;
  /** Writes only what differs from the copy last read or written. */
  write(copy: ThesisCopy): Promise<void>;
}

/** The bookmark comes last, so that a write cut short is fetched again. */
function entriesOf({ papers, outlines, bookmark }: ThesisCopy): Map<string, unknown> {
  return new Map<string, unknown>([
    ...[...papers].map(([id, paper]) => [PAPERS + id, paper] as const),
    ...[...outlines].map(([id, outline]) => [OUTLINES + id, outline] as const),
    [BOOKMARK, bookmark],
  ]);
}

/** One key a paper: no value nears Android's limit, and a move rewrites none of them. */
export function createStoredCopy(storage: UserStorage): StoredCopy {
  let stored = new Map<string, unknown>();
  const readBookmark = (): Promise<Bookmark | null> => storage.read(BOOKMARK);

  async function readById<Value>(prefix: string): Promise<Map<string, Value>> {
    const entries = await storage.readAll<Value>(prefix);
    return new Map(entries.map(([key, value]) => [key.slice(prefix.length), value]));
  }

  return {
    readBookmark,
    async read() {
      const [papers, outlines, bookmark] = await Promise.all([
        readById<Paper>(PAPERS),
        readById<CollectionOutline>(OUTLINES),
        readBookmark(),
      ]);
      stored = entriesOf({ papers, outlines, bookmark });
      return { papers, outlines, bookmark };
    },
    async write(copy) {
      const wanted = entriesOf(copy);
      await storage.remove([...stored.keys()].filter((key) => !wanted.has(key)));
      await storage.write([...wanted].filter(([key, value]) => stored.get(key) !== value));
      stored = wanted;
    },
  };
}
