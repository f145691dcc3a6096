export interface StoreVerifier {
  verify(receipt: string): Promise<{ purchaseId: string }>;
}

/** By store name. A store that is absent has its receipts refused. */
export type StoreVerifiers = Partial<Record<string, StoreVerifier>>;
