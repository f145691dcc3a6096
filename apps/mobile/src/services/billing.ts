export interface Billing {
  getPlans(): Promise<{ productId: string; price: string }[]>;
}
