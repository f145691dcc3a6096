import { PRO_PRODUCT_ID, type PurchaseStatus } from "@sustento/shared";
import type { Clock } from "../../services";
import { InvalidReceipt, type StoreVerifier } from "../store-verifier";
import type { PlayApi } from "./play-api";

// The token goes into a URL and is the purchase's key: no second spelling may reach the same one.
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,2000}$/;
const FINAL_STATES = ["EXPIRED", "PENDING_PURCHASE_CANCELED"];

function statusOf(state: string, withinPeriod: boolean): PurchaseStatus {
  if (state === "ACTIVE" || state === "IN_GRACE_PERIOD") return "active";
  if (state === "CANCELED" && withinPeriod) return "active";
  return state === "PENDING" ? "pending" : "ended";
}

export function createGoogleVerifier(play: PlayApi, clock: Clock): StoreVerifier {
  return {
    async verify(token) {
      if (!PURCHASE_TOKEN.test(token)) throw new InvalidReceipt("Not a purchase token");
      // Taken before asking, so that a slow reply cannot overwrite a later one.
      const askedAt = clock.now();
      const subscription = await play.readSubscription(token);
      const item = subscription.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
      if (!item) throw new InvalidReceipt("Another product's");

      const { subscriptionState: state, outOfAppPurchaseContext: lapsed } = subscription;
      const buyer =
        subscription.externalAccountIdentifiers ?? lapsed?.expiredExternalAccountIdentifiers;
      const paidUntil = item.expiryTime ?? askedAt;
      const status = statusOf(state, paidUntil > askedAt);
      const awaitsUs =
        status === "active" &&
        subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
      return {
        purchaseId: token,
        productId: item.productId,
        status,
        paidUntil,
        // Even a cancelled one can be resumed in its last minute.
        mayRenew: status === "active",
        sandbox: subscription.testPurchase !== undefined,
        buyerId: buyer?.obfuscatedExternalAccountId,
        statedAt: askedAt,
        replaces: subscription.linkedPurchaseToken ?? lapsed?.expiredPurchaseToken,
        needsPolling: !FINAL_STATES.includes(state),
        acknowledge: awaitsUs ? () => play.acknowledge(item.productId, token) : undefined,
      };
    },
  };
}
