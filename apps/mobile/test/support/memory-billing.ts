import type { MemoryBackend } from "./memory-backend";

export function createMemoryBilling(_backend: MemoryBackend) {
  return { getPlans: async () => [] };
}
