import type { Credentials, ExportedFile } from "@/services/services";
import { createMemoryBackend } from "./memory-backend";
import { createMemoryBilling } from "./memory-billing";
import { serveThesis } from "./memory-thesis";

export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage = {
    values,
    /** In characters. */
    capacity: Infinity,
    size: () => [...values.values()].reduce((sum, value) => sum + value.length, 0),
    keys: async () => [...values.keys()],
    read: async (keys: string[]) => keys.map((key) => values.get(key) ?? null),
    remove: async (keys: string[]) => keys.forEach((key) => values.delete(key)),
    async write(entries: [string, string][]) {
      const growth = entries.reduce(
        (sum, [key, value]) => sum + value.length - (values.get(key)?.length ?? 0),
        0,
      );
      if (storage.size() + growth > storage.capacity) throw new Error("database or disk is full");
      entries.forEach(([key, value]) => values.set(key, value));
    },
  };
  return storage;
}

/** A phone and its server, in memory. */
export function createMemoryServices({ signedIn = true } = {}) {
  const backend = createMemoryBackend();
  const listeners = new Set<(online: boolean) => void>();
  const shared: (string | ExportedFile)[] = [];
  let credentials: Credentials | null = signedIn
    ? { token: "token", userId: backend.account.id }
    : null;

  return {
    backend,
    thesisServer: serveThesis(backend),
    billing: createMemoryBilling(backend),
    storage: createMemoryStorage(),
    platformSignIn: null,
    deviceId: async () => "test-device",
    tokens: {
      read: async () => credentials,
      write: async (next: Credentials) => void (credentials = next),
      clear: async () => void (credentials = null),
    },
    shared,
    exporter: {
      async shareText(text: string) {
        shared.push(text);
        return "shared" as const;
      },
      shareFile: async (file: ExportedFile) => void shared.push(file),
    },
    connectivity: {
      subscribe(listener: (online: boolean) => void) {
        listeners.add(listener);
        listener(backend.reachable);
        return () => void listeners.delete(listener);
      },
    },
    setOnline(online: boolean) {
      backend.reachable = online;
      listeners.forEach((listener) => listener(online));
    },
  };
}
