import { PRO_PRODUCT_ID } from "@sustento/shared";
import type { z } from "zod";
import { InvalidReceipt, type Statement, type StoreVerifier } from "../store-verifier";
import { notificationSchema, renewalSchema, transactionSchema } from "./payloads";
import { openSignedData } from "./signed-data";

const ACTIVE = 1;
const IN_GRACE = 4;
const AUTO_RENEW_ON = 1;

interface AppleApp {
  rootFingerprint: string;
  bundleId: string;
  appId: number;
}

export function createAppleVerifier(app: AppleApp): StoreVerifier {
  async function open<Payload>(schema: z.ZodType<Payload>, jws: string): Promise<Payload> {
    try {
      return schema.parse(await openSignedData(jws, app.rootFingerprint));
    } catch (cause) {
      throw new InvalidReceipt("Not signed by the App Store", { cause });
    }
  }

  async function readTransaction(jws: string): Promise<Statement | null> {
    const transaction = await open(transactionSchema, jws);
    if (transaction.bundleId !== app.bundleId) throw new InvalidReceipt("Another app's");
    if (transaction.productId !== PRO_PRODUCT_ID || !transaction.expiresDate) return null;
    return {
      purchaseId: transaction.originalTransactionId,
      productId: transaction.productId,
      status: transaction.revocationDate ? "ended" : "active",
      paidUntil: transaction.expiresDate,
      mayRenew: false,
      sandbox: transaction.environment === "Sandbox",
      buyerId: transaction.appAccountToken,
      periodStartedAt: transaction.purchaseDate,
      // However lately it was signed, a transaction knows nothing of grace. Only a refund is news.
      statedAt: transaction.revocationDate && transaction.signedDate,
    };
  }

  return {
    async verify(receipt) {
      const statement = await readTransaction(receipt);
      if (!statement) throw new InvalidReceipt("Another product's");
      return statement;
    },

    async readNotification(payload) {
      const { data, signedDate } = await open(notificationSchema, payload);
      if (!data) return null;
      const ourId = data.environment === "Sandbox" || data.appAppleId === app.appId;
      if (data.bundleId !== app.bundleId || !ourId) throw new InvalidReceipt("Another app's");

      const { signedTransactionInfo, signedRenewalInfo, status = ACTIVE } = data;
      const paid = signedTransactionInfo && (await readTransaction(signedTransactionInfo));
      if (!paid) return null;
      const renewal = signedRenewalInfo ? await open(renewalSchema, signedRenewalInfo) : undefined;
      if (renewal && renewal.originalTransactionId !== paid.purchaseId)
        throw new InvalidReceipt("Another subscription's renewal");

      const graceEnd = renewal?.gracePeriodExpiresDate;
      return {
        ...paid,
        status: status === ACTIVE || status === IN_GRACE ? paid.status : "ended",
        paidUntil: graceEnd && graceEnd > paid.paidUntil ? graceEnd : paid.paidUntil,
        mayRenew: status === ACTIVE && renewal?.autoRenewStatus === AUTO_RENEW_ON,
        statedAt: signedDate,
      };
    },
  };
}
