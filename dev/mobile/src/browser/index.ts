import { createStore, del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";
import { randomUUID } from "expo-crypto";
import { createHttpBackend } from "@/services/http/http-backend";
import type { Credentials, Services } from "@/services/services";
import { createHealthConnectivity } from "./connectivity";
import { downloads } from "./downloads";
import { provideRandomUuid } from "./random-uuid";

const secrets = createStore("sustento-secrets", "values");

async function readDeviceId(): Promise<string> {
  const id = (await get<string>("installation", secrets)) ?? randomUUID();
  await set("installation", id, secrets);
  return id;
}

/** IndexedDB stands in for both stores, since localStorage ends at about 200 answers. */
export function createBrowserServices(
  apiUrl: string,
): Omit<Services, "billing" | "platformSignIn"> {
  provideRandomUuid();
  return {
    backend: createHttpBackend(apiUrl),
    connectivity: createHealthConnectivity(apiUrl),
    exporter: downloads,
    deviceId: readDeviceId,
    tokens: {
      read: async () => (await get<Credentials>("credentials", secrets)) ?? null,
      write: (credentials) => set("credentials", credentials, secrets),
      clear: () => del("credentials", secrets),
    },
    storage: {
      keys: () => keys<string>(),
      read: async (wanted) =>
        (await getMany<string | undefined>(wanted)).map((value) => value ?? null),
      write: (entries) => setMany(entries),
      remove: (unwanted) => delMany(unwanted),
    },
  };
}
