import { queryEndpoints, shareEndpoints } from "@sustento/shared";
import { createStore, type StoreApi } from "zustand";
import { isFinalRefusal, type BackendRefusal } from "../backend";
import type { ThesisReplica } from "../thesis/thesis-replica";
import type { UserApi } from "../user-api";
import type { Edit, Outbox } from "./outbox";

interface SyncState {
  running: boolean;
  /** Why the last round stopped short; null after one that finished. */
  error: Error | null;
  /** Whether a round has finished since launch. */
  caughtUp: boolean;
  /** The last edit that the server would never take, and that was therefore undone. */
  refusal: BackendRefusal | null;
}

export interface Sync {
  store: StoreApi<SyncState>;
  /** Sends the outbox, then pulls. Resolves after a round that began after the call; never rejects. */
  run(): Promise<void>;
}

interface Parts {
  api: UserApi;
  outbox: Outbox;
  thesis: Pick<ThesisReplica, "send">;
  pull: (sent: Edit[]) => Promise<void>;
}

export function createSync({ api, outbox, thesis, pull }: Parts): Sync {
  const store = createStore<SyncState>(() => ({
    running: false,
    error: null,
    caughtUp: false,
    refusal: null,
  }));
  let current = Promise.resolve();
  let waiting = false;

  function send(edit: Edit): Promise<void> {
    switch (edit.kind) {
      case "deleteQuery":
        return api.call(queryEndpoints.remove, { id: edit.queryId });
      case "revokeShare":
        return api.call(shareEndpoints.revoke, { id: edit.shareId });
      case "thesis":
        return thesis.send(edit.operation);
    }
  }

  function passOverRefusal(error: unknown): void {
    if (!isFinalRefusal(error)) throw error;
    if (error.status !== 404) store.setState({ refusal: error });
  }

  async function round(): Promise<void> {
    waiting = false;
    store.setState({ running: true });
    try {
      await outbox.loaded;
      const { edits } = outbox.store.getState();
      for (const edit of edits) await send(edit).catch(passOverRefusal);
      await pull(edits);
      // Only now does the phone's copy hold them.
      await outbox.remove(edits);
      store.setState({ running: false, error: null, caughtUp: true });
    } catch (error) {
      store.setState({ running: false, error: error as Error });
    }
  }

  return {
    store,
    run() {
      if (!waiting) current = current.then(round);
      waiting = true;
      return current;
    },
  };
}
