import { z } from "zod";

const instant = z.int().transform((ms) => new Date(ms));

// App Review buys in Sandbox against the production server. Xcode and LocalTesting are refused.
const originSchema = z.object({
  bundleId: z.string(),
  environment: z.enum(["Production", "Sandbox"]),
});

export const transactionSchema = originSchema.extend({
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: instant,
  expiresDate: instant.optional(),
  revocationDate: instant.optional(),
  signedDate: instant,
});

export const renewalSchema = z.object({
  originalTransactionId: z.string(),
  autoRenewStatus: z.int(),
  gracePeriodExpiresDate: instant.optional(),
});

export const notificationSchema = z.object({
  signedDate: instant,
  data: originSchema
    .extend({
      /** Absent in Sandbox. */
      appAppleId: z.int().optional(),
      status: z.int().optional(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});
