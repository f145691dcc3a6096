import { useQuery, useQueryClient } from "@tanstack/react-query";

interface Shelf<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export interface Progress<Value> {
  loaded: boolean;
  value: Value;
  save(change: Partial<Value>): Promise<void>;
  clear(): Promise<void>;
}

/**
 * How far a flow has come. It is stored because Android may kill the app while the user reads their
 * mail; where storing fails, the flow goes on from memory.
 */
export function useProgress<Value extends object>(
  name: string,
  start: Value,
  shelf: Shelf<Value>,
): Progress<Value> {
  const queryClient = useQueryClient();
  const queryKey = ["progress", name];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => shelf.read(),
    networkMode: "always",
    staleTime: "static",
  });
  return {
    loaded: !isPending,
    value: data ?? start,
    async save(change) {
      const value = { ...start, ...queryClient.getQueryData<Value>(queryKey), ...change };
      queryClient.setQueryData(queryKey, value);
      await shelf.write(value).catch(() => undefined);
    },
    async clear() {
      queryClient.setQueryData(queryKey, null);
      await shelf.remove().catch(() => undefined);
    },
  };
}
