import { z } from "zod";
import type { Endpoint } from "./endpoint";

export type BillingErrorCode = "purchase_invalid" | "purchase_taken";

/** The monthly subscription, as both stores name it. */
export const PRO_PRODUCT_ID = "sustento_pro_monthly";

const purchaseStatusSchema = z.enum(["active", "pending", "ended"]);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

export const billingEndpoints = {
  read: {
    method: "get",
    path: "/billing",
    summary: "Name the stores whose purchases are taken, and the one that gives this user Pro.",
    access: "user",
    input: z.object({}),
    reply: z.object({ stores: z.array(z.string()), subscribedIn: z.string().nullable() }),
  },
  report: {
    method: "post",
    path: "/billing/purchases",
    summary: "Verify a new or restored purchase and give it to this user. Safe to repeat.",
    access: "user",
    input: z.object({
      store: z.string().min(1).max(20),
      /** Apple's signed transaction, or Google's purchase token. */
      receipt: z.string().min(1).max(20_000),
    }),
    reply: z.object({ status: purchaseStatusSchema }),
  },
  appleNotification: {
    method: "post",
    path: "/billing/apple/notifications",
    summary: "Take an App Store Server Notification, version 2.",
    access: "public",
    input: z.object({ signedPayload: z.string() }),
    reply: z.object({}),
  },
} as const satisfies Record<string, Endpoint>;
