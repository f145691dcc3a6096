import { billingEndpoints, MONTHLY_ALLOWANCE, PRO_PRODUCT_ID } from "@sustento/shared";
import type { Billing, StorePurchase } from "@/services/billing";
import type { MemoryBackend } from "./memory-backend";

/** A store that sells Pro, and a backend that grants it. Its methods are mocks, for tests to steer. */
export function createMemoryBilling(backend: MemoryBackend) {
  const held: StorePurchase[] = [];
  const listeners = new Set<() => void>();

  function sell() {
    const purchase = {
      receipt: `receipt-${held.length + 1}`,
      finished: false,
      finish: async () => void (purchase.finished = true),
    };
    held.push(purchase);
    return purchase;
  }

  function grant() {
    const { quota } = backend.account;
    const total = MONTHLY_ALLOWANCE.pro;
    const remaining = total - quota.used;
    backend.account = { ...backend.account, plan: "pro", quota: { ...quota, total, remaining } };
    return { status: "active" as const };
  }

  backend.on(billingEndpoints.read, () => ({ stores: ["memory"], subscribedIn: null }));
  backend.on(billingEndpoints.report, grant);

  return {
    store: "memory",
    getPlans: jest.fn(async () => [{ productId: PRO_PRODUCT_ID, price: "S/ 19.90" }]),
    purchase: jest.fn(async (): ReturnType<Billing["purchase"]> => [sell()]),
    restore: jest.fn(async (): ReturnType<Billing["restore"]> => held),
    entitlement: async () => held,
    manage: jest.fn(async () => undefined),
    onChange(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    held,
    sell,
    grant,
    announce: () => listeners.forEach((listener) => listener()),
  };
}
