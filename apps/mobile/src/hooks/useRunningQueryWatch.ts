import { isRunning } from "@sustento/shared";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { cacheKeys } from "@/services/cache-keys";
import { useHistoryEntries } from "./useHistory";
import { useQueryStream } from "./useQueryStream";
import { useUserSpace } from "./useServices";

export function useRunningQueryId(): string | undefined {
  const entries = useHistoryEntries();
  return useMemo(() => entries?.find((entry) => isRunning(entry.status))?.id, [entries]);
}

/** Follows the user's running query wherever they are in the app. */
export function useRunningQueryWatch(): void {
  const { queryClient } = useUserSpace();
  const id = useRunningQueryId();
  const { reattach } = useQueryStream(id);

  useEffect(() => {
    if (!id) return;
    // A connection can die without a word while the phone sleeps or changes network.
    const stops = [
      focusManager.subscribe((focused) => focused && reattach()),
      onlineManager.subscribe((online) => online && reattach()),
    ];
    return () => {
      stops.forEach((stop) => stop());
      // The query has ended, and may have been refunded.
      void queryClient.invalidateQueries({ queryKey: cacheKeys.account });
    };
  }, [id, reattach, queryClient]);
}
