import { shareEndpoints, type ReplyOf } from "@sustento/shared";
import type { FetchQueryOptions } from "@tanstack/react-query";
import { cacheKeys } from "./cache-keys";
import { KEPT_OFFLINE } from "./query-persistence";
import type { UserApi } from "./user-api";

export function sharedLinksQuery(
  api: UserApi,
): FetchQueryOptions<ReplyOf<typeof shareEndpoints.list>> {
  return {
    queryKey: cacheKeys.shares,
    queryFn: () => api.call(shareEndpoints.list, {}),
    ...KEPT_OFFLINE,
  };
}
