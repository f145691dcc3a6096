import { useDeferredValue, useMemo } from "react";
import { useStore } from "zustand";
import { filterEntries, groupByPeriod, type HistoryRow } from "@/lib/history-rows";
import { useHistoryEntries } from "./useHistory";
import { useOnline } from "./useOnline";
import { useUserSpace } from "./useServices";
import { useToday } from "./useToday";

interface HistoryList {
  state: "loading" | "failed" | "empty" | "content";
  rows: HistoryRow[];
  /** A deletion has not reached the server, and cannot right now. */
  unsynced: boolean;
  refresh: () => Promise<void>;
}

export function useHistoryList(filter: string): HistoryList {
  const { history, outbox, sync } = useUserSpace();
  const entries = useHistoryEntries();
  const everPulled = useStore(history.store, (state) => state.everPulled);
  const syncFailed = useStore(sync.store, (state) => !!state.error && !state.running);
  const deleting = useStore(outbox.store, (state) =>
    state.edits.some((edit) => edit.kind === "deleteQuery"),
  );
  const stuck = !useOnline() || syncFailed;
  const today = useToday();
  const typed = useDeferredValue(filter);
  const rows = useMemo(
    () => groupByPeriod(filterEntries(entries ?? [], typed), today),
    [entries, typed, today],
  );

  function state(): HistoryList["state"] {
    if (entries?.length) return "content";
    if (everPulled) return "empty";
    return entries && stuck ? "failed" : "loading";
  }

  return { state: state(), rows, unsynced: deleting && stuck, refresh: sync.run };
}
