import { accountEndpoints, type Account } from "@sustento/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { forgetFailedDeletion } from "@/services/account-deletion";
import { cacheKeys } from "@/services/cache-keys";
import { KEPT_OFFLINE } from "@/services/query-persistence";
import { useUserSpace } from "./useServices";

export function useAccount(): UseQueryResult<Account> {
  const space = useUserSpace();
  return useQuery({
    queryKey: cacheKeys.account,
    async queryFn() {
      const account = await space.api.call(accountEndpoints.read, {});
      void forgetFailedDeletion(space);
      return account;
    },
    ...KEPT_OFFLINE,
  });
}
