import { QueryClient } from "@tanstack/react-query";
import { BackendUnreachable } from "./backend";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && error instanceof BackendUnreachable },
      // What may wait for the network goes through the outbox; any other action fails at once.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
