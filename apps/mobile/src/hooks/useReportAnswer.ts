import { queryEndpoints, type InputOf } from "@sustento/shared";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useUserSpace } from "./useServices";

type Report = InputOf<typeof queryEndpoints.report>;

export function useReportAnswer(): UseMutationResult<void, Error, Report> {
  const { api } = useUserSpace();
  return useMutation({ mutationFn: (report: Report) => api.call(queryEndpoints.report, report) });
}
