import { isRunning, type Query } from "@sustento/shared";
import type { QueryClient } from "@tanstack/react-query";
import { cacheKeys } from "./cache-keys";
import { createHistoryReplica, type HistoryReplica } from "./history/history-replica";
import { createQueryClient } from "./query-client";
import { createQueryPersistence, type QueryPersistence } from "./query-persistence";
import type { Credentials, Services } from "./services";
import { sharedLinksQuery } from "./shared-links";
import { createOutbox, OUTBOX_PREFIX, type Outbox } from "./sync/outbox";
import { createSync, type Sync } from "./sync/sync";
import { createThesisReplica, type ThesisReplica } from "./thesis/thesis-replica";
import { createUserApi, type UserApi } from "./user-api";
import { createUserStorage, type UserStorage } from "./user-storage";

/** Stored under this prefix, typed text outlives an expired sign-in, as the outbox does. */
export const DRAFT_PREFIX = "draft/";

/**
 * All that the phone holds for one sign-in. The next sign-in gets a space of its own, so a late
 * reply can only land in a closed one.
 */
export interface UserSpace {
  userId: string;
  api: UserApi;
  storage: UserStorage;
  queryClient: QueryClient;
  persistence: QueryPersistence;
  history: HistoryReplica;
  thesis: ThesisReplica;
  outbox: Outbox;
  sync: Sync;
  close(keep: "unsynced" | "nothing"): Promise<void>;
}

export function openUserSpace(
  services: Pick<Services, "backend" | "storage">,
  { token, userId }: Credentials,
  onExpired: () => void,
): UserSpace {
  const api = createUserApi(services.backend, token, onExpired);
  const storage = createUserStorage(services.storage, userId, (keys) => history.expendable(keys));
  const queryClient = createQueryClient();

  function refreshOpenAnswers(queries: Query[], deletedIds: string[]): void {
    for (const query of queries.filter(({ status }) => !isRunning(status))) {
      queryClient.setQueryData<Query>(cacheKeys.query(query.id), (held) => held && query);
    }
    for (const id of deletedIds) void queryClient.resetQueries({ queryKey: cacheKeys.query(id) });
  }

  // Opened first so that it is read first, and a deleted row does not flash at launch.
  const outbox = createOutbox(storage);
  const history: HistoryReplica = createHistoryReplica({
    api,
    storage,
    onPulled: refreshOpenAnswers,
  });
  const thesis = createThesisReplica({ api, storage });
  const sync = createSync({
    api,
    outbox,
    thesis,
    async pull(sent) {
      try {
        await thesis.pull();
      } finally {
        await history.pull();
      }
      if (sent.every((edit) => edit.kind === "thesis")) return;
      void queryClient.invalidateQueries({ queryKey: cacheKeys.account });
      await queryClient.cancelQueries({ queryKey: cacheKeys.shares });
      await queryClient.fetchQuery(sharedLinksQuery(api));
    },
  });

  return {
    userId,
    api,
    storage,
    queryClient,
    history,
    thesis,
    outbox,
    sync,
    persistence: createQueryPersistence(storage),
    close(keep) {
      const prefixes = keep === "unsynced" ? [OUTBOX_PREFIX, DRAFT_PREFIX] : [];
      const wiped = storage.close((key) => prefixes.some((prefix) => key.startsWith(prefix)));
      queryClient.clear();
      return wiped;
    },
  };
}
