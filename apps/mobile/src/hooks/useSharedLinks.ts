import type { ReplyOf, shareEndpoints } from "@sustento/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import { sharedLinksQuery } from "@/services/shared-links";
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
    ...sharedLinksQuery(api),
    select: ({ shares }) =>
      shares.map((link) => ({ ...link, ending: edits.some((edit) => ends(edit, link)) })),
  });
}
