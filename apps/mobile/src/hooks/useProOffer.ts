import { billingEndpoints, PRO_PRODUCT_ID } from "@sustento/shared";
import { useQuery } from "@tanstack/react-query";
import type { StorePlan } from "@/services/billing";
import { cacheKeys } from "@/services/cache-keys";
import { useAccount } from "./useAccount";
import { useOnline } from "./useOnline";
import { useServices, useUserSpace } from "./useServices";

export type ProOffer =
  | { state: "loading" | "offline" | "unavailable" }
  | { state: "failed"; retry: () => void }
  | { state: "forSale"; plan: StorePlan }
  | { state: "subscribed"; inAnotherStore: boolean };

export function useProOffer(): ProOffer {
  const { billing } = useServices();
  const { api } = useUserSpace();
  const online = useOnline();
  const account = useAccount();
  const backend = useQuery({
    queryKey: [...cacheKeys.account, "billing"],
    queryFn: () => api.call(billingEndpoints.read, {}),
  });
  // The account may be an old copy, and a subscriber of the other store would pay twice.
  const hasPro = account.data?.plan === "pro" || !!backend.data?.subscribedIn;
  const store = useQuery({
    queryKey: ["store-plans"],
    queryFn: () => billing.getPlans(),
    enabled: !hasPro,
  });

  if (hasPro) {
    const seller = backend.data?.subscribedIn ?? billing.store;
    return { state: "subscribed", inAnotherStore: seller !== billing.store };
  }
  if (!online) return { state: "offline" };
  if (!backend.data || !store.data) {
    const failed = [backend, store].filter(({ isError }) => isError);
    const retry = (): void => failed.forEach(({ refetch }) => void refetch());
    return failed.length > 0 ? { state: "failed", retry } : { state: "loading" };
  }
  // Nobody should pay for what the backend could not verify.
  const verifiable = backend.data.stores.includes(billing.store);
  const plan = store.data.find(({ productId }) => productId === PRO_PRODUCT_ID);
  return plan && verifiable ? { state: "forSale", plan } : { state: "unavailable" };
}
