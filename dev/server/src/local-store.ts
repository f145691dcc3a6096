import type { StoreVerifiers } from "@sustento/api/billing/store-verifier";

/** Accepts the receipts of the app's local Billing. Only the dev API entry hands it in. */
export function localStores(): StoreVerifiers {
  return {};
}
