import {
  InvalidReceipt,
  type Statement,
  type StoreVerifiers,
} from "@sustento/api/billing/store-verifier";
import { PRO_PRODUCT_ID } from "@sustento/shared";

const RECEIPT = /^(?<purchaseId>\w{1,40}) until (?<paidUntil>\d{1,13})$/;

function verify(receipt: string): Promise<Statement> {
  const { purchaseId, paidUntil } = RECEIPT.exec(receipt)?.groups ?? {};
  if (!purchaseId) return Promise.reject(new InvalidReceipt("Not a local receipt"));
  return Promise.resolve({
    purchaseId,
    productId: PRO_PRODUCT_ID,
    status: "active",
    paidUntil: new Date(Number(paidUntil)),
    mayRenew: false,
    sandbox: true,
  });
}

/** Accepts the receipts of the app's local Billing. Only the dev API entry hands it in. */
export function localStores(): StoreVerifiers {
  return { local: { verify } };
}
