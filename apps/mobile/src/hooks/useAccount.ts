import { accountEndpoints, type Account } from "@sustento/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { cacheKeys } from "@/services/cache-keys";
import { KEPT_OFFLINE } from "@/services/query-persistence";
import { useUserSpace } from "./useServices";

export function useAccount(): UseQueryResult<Account> {
  const { api } = useUserSpace();
  return useQuery({
    queryKey: cacheKeys.account,
    queryFn: () => api.call(accountEndpoints.read, {}),
    ...KEPT_OFFLINE,
  });
}
