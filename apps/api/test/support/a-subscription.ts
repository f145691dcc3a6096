import { randomUUID } from "node:crypto";
import type { entitlements } from "@sustento/db";
import { PRO_PRODUCT_ID } from "@sustento/shared";

/** A row that makes the user Pro. */
export function aSubscription(userId: string): typeof entitlements.$inferInsert {
  return {
    store: "apple",
    purchaseId: randomUUID(),
    userId,
    productId: PRO_PRODUCT_ID,
    active: true,
    expiresAt: new Date("2100-01-01"),
  };
}
