import type { PurchaseStatus } from "@sustento/shared";

/** What a store says of one subscription. */
export interface Statement {
  purchaseId: string;
  productId: string;
  status: PurchaseStatus;
  /** The end of the paid or grace period. */
  paidUntil: Date;
  /** The store will tell us, or can be asked, whether it renewed at `paidUntil`. */
  mayRenew: boolean;
  sandbox: boolean;
  /** The user whom the app named to the store when buying. */
  buyerId?: string;
  /** Set by a store whose statements may be about an earlier billing period. */
  periodStartedAt?: Date;
  /** Without it, the statement yields to any dated one about the same period. */
  statedAt?: Date;
  /** The id of the purchase that this one takes over from. */
  replaces?: string;
  /** Its state can change unannounced. `verify` must then take `purchaseId` as a receipt. */
  needsPolling?: boolean;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

/** The store does not vouch for it, or it is not for our app and product. */
export class InvalidReceipt extends Error {}

/** The store gave no verdict. `code` is for the log. */
export class StoreUnreachable extends Error {
  constructor(
    readonly code: string,
    cause?: unknown,
  ) {
    super(code, { cause });
  }
}

/** Both methods reject with an InvalidReceipt or a StoreUnreachable. */
export interface StoreVerifier {
  verify(receipt: string): Promise<Statement>;
  /** Null for a genuine notification that says nothing of our subscription. */
  readNotification?(payload: string): Promise<Statement | null>;
}

/** By store name. A store that is absent has its receipts refused. */
export type StoreVerifiers = Partial<Record<string, StoreVerifier>>;
