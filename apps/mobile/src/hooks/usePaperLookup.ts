import { lookupEndpoints, type InputOf, type ReplyOf } from "@sustento/shared";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useUserSpace } from "./useServices";

type Find = typeof lookupEndpoints.find;

export function usePaperLookup(): UseMutationResult<ReplyOf<Find>, Error, InputOf<Find>> {
  const { api } = useUserSpace();
  return useMutation({ mutationFn: (input) => api.call(lookupEndpoints.find, input) });
}
