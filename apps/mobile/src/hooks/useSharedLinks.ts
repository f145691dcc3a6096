import { shareEndpoints, type ReplyOf } from "@sustento/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import { cacheKeys } from "@/services/cache-keys";
import { KEPT_OFFLINE } from "@/services/query-persistence";
import type { Edit } from "@/services/sync/outbox";
import { useUserSpace } from "./useServices";

export type SharedLink = ReplyOf<typeof shareEndpoints.list>["shares"][number];

function ends(edit: Edit, link: SharedLink): boolean {
  return (
    (edit.kind === "revokeShare" && edit.shareId === link.id) ||
    (edit.kind === "deleteQuery" && edit.queryId === link.queryId)
  );
}

/** The live links. One is `ending` while its revocation waits to reach the server. */
export function useSharedLinks(): UseQueryResult<(SharedLink & { ending: boolean })[]> {
  const { api, outbox } = useUserSpace();
  const edits = useStore(outbox.store, (state) => state.edits);
  return useQuery({
    queryKey: cacheKeys.shares,
    queryFn: () => api.call(shareEndpoints.list, {}),
    select: ({ shares }) =>
      shares.map((link) => ({ ...link, ending: edits.some((edit) => ends(edit, link)) })),
    ...KEPT_OFFLINE,
  });
}
