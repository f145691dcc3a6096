import { shareEndpoints } from "@sustento/shared";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { cacheKeys } from "@/services/cache-keys";
import { useUserSpace } from "./useServices";

/** Takes a query's id and gives its public address. */
export function useMakeLink(): UseMutationResult<string, Error, string> {
  const { api, outbox, sync, queryClient } = useUserSpace();
  return useMutation({
    async mutationFn(queryId) {
      // A revocation still on its way would end the very link that we are about to hand out.
      if (outbox.store.getState().edits.some((edit) => edit.kind === "revokeShare")) {
        await sync.run();
        const { error } = sync.store.getState();
        if (error) throw error;
      }
      return (await api.call(shareEndpoints.create, { queryId })).url;
    },
    onSuccess() {
      void sync.run();
      void queryClient.invalidateQueries({ queryKey: cacheKeys.shares });
    },
  });
}
