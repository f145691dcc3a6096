import type { KeyValueStorage } from "./services";

export class StorageFull extends Error {}

/** For copies of what the server has: a phone with no room goes on from memory. */
export function ignoreFullStore(error: unknown): void {
  if (!(error instanceof StorageFull)) throw error;
}

/** One user's part of the phone's storage, holding JSON. Keep each value well under 2 MB. */
export interface UserStorage {
  keys(prefix: string): Promise<string[]>;
  read<Value>(key: string): Promise<Value | null>;
  /** Every entry under a prefix, in the order of their keys. */
  readAll<Value>(prefix: string): Promise<[key: string, value: Value][]>;
  /** Rejects with StorageFull when no room can be made. */
  write(entries: [key: string, value: unknown][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Ignores every later write, and removes all that `keep` does not claim. */
  close(keep: (key: string) => boolean): Promise<void>;
}

/** `expendable` names keys whose values the server can send again, the least wanted first. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  expendable: (keys: string[]) => string[],
): UserStorage {
  const root = `user/${userId}/`;
  const rooted = (key: string): string => root + key;
  let closed = false;
  let lastChange: Promise<unknown> = Promise.resolve();

  // Changes take turns, so that a write retried after making room cannot undo a later one.
  function inTurn(change: () => Promise<void>): Promise<void> {
    const turn = lastChange.then(change);
    lastChange = turn.catch(() => undefined);
    return turn;
  }

  async function keys(prefix: string): Promise<string[]> {
    const all = await storage.keys();
    return all
      .filter((key) => key.startsWith(root + prefix))
      .map((key) => key.slice(root.length))
      .sort();
  }

  async function writeMakingRoom(entries: [string, string][], giveUp = 8): Promise<void> {
    try {
      await storage.write(entries);
    } catch (cause) {
      const spare = expendable(await keys("")).slice(0, giveUp);
      if (spare.length === 0) throw new StorageFull("No room is left", { cause });
      await storage.remove(spare.map(rooted));
      await writeMakingRoom(entries, giveUp * 2);
    }
  }

  async function removeNow(unwanted: string[]): Promise<void> {
    if (unwanted.length > 0) await storage.remove(unwanted.map(rooted));
  }

  return {
    keys,
    async read<Value>(key: string) {
      const [text] = await storage.read([rooted(key)]);
      return text ? (JSON.parse(text) as Value) : null;
    },
    async readAll<Value>(prefix: string) {
      const found = await keys(prefix);
      const texts = found.length > 0 ? await storage.read(found.map(rooted)) : [];
      return found.flatMap((key, index): [string, Value][] => {
        const text = texts[index];
        return text ? [[key, JSON.parse(text) as Value]] : [];
      });
    },
    async write(entries) {
      const texts = entries.map(([key, value]): [string, string] => [
        rooted(key),
        JSON.stringify(value),
      ]);
      if (!closed && texts.length > 0) await inTurn(() => writeMakingRoom(texts));
    },
    async remove(unwanted) {
      if (!closed) await inTurn(() => removeNow(unwanted));
    },
    close(keep) {
      closed = true;
      return inTurn(async () => removeNow((await keys("")).filter((key) => !keep(key))));
    },
  };
}
