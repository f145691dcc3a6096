import type { Query } from "@sustento/shared";
import { useMemo } from "react";
import type { HistoryEntry } from "@/services/history/history-index";
import { useHistoryEntries } from "./useHistory";

interface RelatedQueries {
  /** The question that this one follows, unless it was deleted. */
  earlier: HistoryEntry | undefined;
  /** Its own follow-ups, oldest first. */
  later: HistoryEntry[];
}

export function useRelatedQueries({ id, followUpOf }: Query): RelatedQueries {
  const entries = useHistoryEntries();
  return useMemo(
    () => ({
      earlier: entries?.find((entry) => entry.id === followUpOf),
      later: entries?.filter((entry) => entry.followUpOf === id).reverse() ?? [],
    }),
    [entries, id, followUpOf],
  );
}
