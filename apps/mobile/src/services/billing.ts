export interface StorePlan {
  productId: string;
  /** For one month, as the store writes it. */
  price: string;
}

export interface StorePurchase {
  /** What the backend verifies. The phone grants nothing by itself. */
  receipt: string;
  finished: boolean;
  /** Until this is called, the store offers the purchase again. */
  finish(): Promise<void>;
}

/** The phone's store. Any method may reject. */
export interface Billing {
  /** The backend's name for this store. */
  store: string;
  /** Empty where nothing can be bought. */
  getPlans(): Promise<StorePlan[]>;
  /** `pending` is a purchase that awaits someone's approval and has no receipt yet. */
  purchase(productId: string, userId: string): Promise<StorePurchase[] | "pending" | "cancelled">;
  /** Like `entitlement`, but it may ask the user to sign in to the store. */
  restore(): Promise<StorePurchase[] | "cancelled">;
  /** The store account's current and unfinished purchases. It shows nothing. */
  entitlement(): Promise<StorePurchase[]>;
  /** Opens the store's own page for changing or cancelling. */
  manage(): Promise<void>;
  /** Reports purchases that change outside `purchase`, and returns the way to stop. */
  onChange(listener: () => void): () => void;
}
