export type BillingErrorCode = "purchase_invalid" | "purchase_taken";
