import { useMemo } from "react";
import { useStore } from "zustand";
import type { HistoryEntry } from "@/services/history/history-index";
import { useUserSpace } from "./useServices";

/** The user's queries, newest first, without those waiting to be deleted; null while loading. */
export function useHistoryEntries(): HistoryEntry[] | null {
  const { history, outbox } = useUserSpace();
  const entries = useStore(history.store, (state) => state.entries);
  const edits = useStore(outbox.store, (state) => state.edits);
  return useMemo(() => {
    const deleted = new Set(
      edits.flatMap((edit) => (edit.kind === "deleteQuery" ? edit.queryId : [])),
    );
    return entries && entries.filter((entry) => !deleted.has(entry.id));
  }, [entries, edits]);
}
