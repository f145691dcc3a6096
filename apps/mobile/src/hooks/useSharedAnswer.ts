import { shareEndpoints, type SharedAnswer } from "@sustento/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { isFinalRefusal } from "@/services/backend";
import { useServices } from "./useServices";

/** Null when the link is revoked or unknown. Nothing of the answer outlives its screen. */
export function useSharedAnswer(id: string): UseQueryResult<SharedAnswer | null> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ["shared-answer", id],
    queryFn: () =>
      backend.call(shareEndpoints.read, { id }).catch((error: unknown) => {
        if (isFinalRefusal(error)) return null;
        throw error;
      }),
    networkMode: "always",
    refetchOnReconnect: true,
    gcTime: 0,
  });
}
