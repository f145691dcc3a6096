import { skipToken, useQuery } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { followQuery, positionKey, type Position } from "@/services/asking/follow-query";
import { isFinalRefusal } from "@/services/backend";
import { useUserSpace } from "./useServices";

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 8000;
const QUIET_FAILURES = 2;

export interface QueryStream {
  /** Reattaching keeps failing, so the user should hear of it. */
  lost: boolean;
  reattach: () => void;
}

/** Keeps a running query's stream attached. All who follow one query share one connection. */
export function useQueryStream(id: string | undefined): QueryStream {
  const space = useUserSpace();
  const { failureCount, isPaused, isError } = useQuery({
    queryKey: ["query-stream", id],
    queryFn: id ? ({ signal }) => followQuery(space, id, signal) : skipToken,
    retry: (_failures, error) => !isFinalRefusal(error),
    retryDelay: (failures) => Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS),
    gcTime: 0,
  });
  const position = useQuery<Position>({ queryKey: positionKey(id), queryFn: skipToken }).data;
  const keepsFailing = failureCount > QUIET_FAILURES && !position?.flowing;

  // Refused for good: the query was deleted on another phone, which a sync brings to this one.
  useEffect(() => {
    if (isError) void space.sync.run();
  }, [isError, space]);

  const reattach = useCallback(
    () => void space.queryClient.resetQueries({ queryKey: ["query-stream", id] }),
    [space, id],
  );
  return { lost: isPaused || keepsFailing, reattach };
}
