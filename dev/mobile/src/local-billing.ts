import type { Billing } from "@/services/billing";
import type { KeyValueStorage } from "@/services/services";

export function createLocalBilling(_storage: KeyValueStorage): Billing {
  return { getPlans: () => Promise.resolve([]) };
}
