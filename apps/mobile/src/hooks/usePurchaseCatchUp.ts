import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { isFinalRefusal } from "@/services/backend";
import { CATCH_UP_KEY, catchUp } from "@/services/purchases";
import { useAccount } from "./useAccount";
import { useServices, useUserSpace } from "./useServices";

const RETRY_AFTER_MS = 60_000;

/** Runs at launch, on returning to the app, on reconnecting and when the store has news. */
export function usePurchaseCatchUp(): void {
  const { billing } = useServices();
  const space = useUserSpace();
  const plan = useAccount().data?.plan;
  const { refetch } = useQuery({
    queryKey: CATCH_UP_KEY,
    queryFn: () => catchUp(space, billing, plan === "pro"),
    enabled: plan !== undefined,
    refetchInterval: ({ state }) => !!state.error && !isFinalRefusal(state.error) && RETRY_AFTER_MS,
  });
  useEffect(() => billing.onChange(() => void refetch()), [billing, refetch]);
}
