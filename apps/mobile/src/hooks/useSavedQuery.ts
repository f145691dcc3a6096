import type { Query } from "@sustento/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { savedQueryOptions } from "@/services/asking/follow-query";
import { useUserSpace } from "./useServices";

export function useSavedQuery(id: string): UseQueryResult<Query> {
  return useQuery({ ...savedQueryOptions(useUserSpace(), id), refetchOnReconnect: true });
}
