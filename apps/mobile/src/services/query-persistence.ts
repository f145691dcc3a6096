import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import type { UserStorage } from "./user-storage";

/** Spread into a small query's options to keep its data for a cold start with no network. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

export type QueryPersistence = PersistQueryClientProviderProps["persistOptions"];

export function createQueryPersistence(storage: UserStorage): QueryPersistence {
  return {
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: "server-state",
      throttleTime: 250,
      storage: {
        getItem: (key) => storage.read<string>(key),
        setItem: (key, value) => storage.write([[key, value]]),
        removeItem: (key) => storage.remove([key]),
      },
    }),
    hydrateOptions: { defaultOptions: { queries: KEPT_OFFLINE } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.keptOffline === true && query.state.data !== undefined,
    },
  };
}
