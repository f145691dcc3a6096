import type { ThesisOperation } from "@sustento/shared";
import { createStore, type StoreApi } from "zustand";
import type { UserStorage } from "../user-storage";

export const OUTBOX_PREFIX = "outbox/";

/** Each is idempotent, since a lost reply makes us send it again. */
export type Edit =
  | { kind: "deleteQuery"; queryId: string }
  | { kind: "revokeShare"; shareId: string }
  | { kind: "thesis"; operation: ThesisOperation };

export type PendingEdit = Edit & { key: string };

/** Edits that the phone's copy does not hold yet. Screens show the copy with these laid over it. */
export interface Outbox {
  store: StoreApi<{ edits: PendingEdit[] }>;
  loaded: Promise<void>;
  /** Shows the edit only once it is stored, so that what the user saw is never lost. */
  add(edit: Edit): Promise<void>;
  remove(edits: PendingEdit[]): Promise<void>;
}

export function createOutbox(storage: UserStorage): Outbox {
  const store = createStore<{ edits: PendingEdit[] }>(() => ({ edits: [] }));
  let serial = 0;

  const loaded = storage.readAll<Edit>(OUTBOX_PREFIX).then((entries) => {
    const edits = entries.map(([key, edit]) => ({ ...edit, key }));
    serial = Number(edits.at(-1)?.key.slice(OUTBOX_PREFIX.length) ?? 0);
    store.setState({ edits });
  });

  return {
    store,
    loaded,
    async add(edit) {
      await loaded;
      const key = OUTBOX_PREFIX + String(++serial).padStart(9, "0");
      await storage.write([[key, edit]]);
      store.setState(({ edits }) => ({ edits: [...edits, { ...edit, key }] }));
    },
    async remove(done) {
      if (done.length === 0) return;
      const keys = new Set(done.map((edit) => edit.key));
      await storage.remove([...keys]);
      store.setState(({ edits }) => ({ edits: edits.filter((edit) => !keys.has(edit.key)) }));
    },
  };
}
