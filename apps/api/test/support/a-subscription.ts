import { randomUUID } from "node:crypto";
import type { entitlements } from "@sustento/db";

/** A row that makes the user Pro. */
export function aSubscription(userId: string): typeof entitlements.$inferInsert {
  return {
    store: "apple",
    purchaseId: randomUUID(),
    userId,
    productId: "pro",
    active: true,
    expiresAt: new Date("2100-01-01"),
  };
}
