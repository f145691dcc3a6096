import { PRO_PRODUCT_ID } from "@sustento/shared";
import type { Billing, StorePurchase } from "@/services/billing";
import type { KeyValueStorage } from "@/services/services";
import { askToConfirm } from "@/stores/confirmation";
import endSubscription from "./local-billing.es.json";

const KEY = "local-store/subscription";
const MONTH_MS = 30 * 86_400_000;

interface Subscription {
  id: string;
  until: number;
  finished: boolean;
}

/** A store that sells Pro at once and for nothing. Only the dev API takes its receipts. */
export function createLocalBilling(storage: KeyValueStorage): Billing {
  const listeners = new Set<() => void>();
  const save = (held: Subscription): Promise<void> => storage.write([[KEY, JSON.stringify(held)]]);

  async function read(): Promise<Subscription | null> {
    const [stored] = await storage.read([KEY]);
    return JSON.parse(stored ?? "null") as Subscription | null;
  }

  async function entitlement(): Promise<StorePurchase[]> {
    const held = await read();
    if (!held || (held.finished && held.until < Date.now())) return [];
    const finish = (): Promise<void> => save({ ...held, finished: true });
    return [{ receipt: `${held.id} until ${held.until}`, finished: held.finished, finish }];
  }

  return {
    store: "local",
    getPlans: () => Promise.resolve([{ productId: PRO_PRODUCT_ID, price: "S/ 19.90" }]),
    entitlement,
    restore: entitlement,
    async purchase() {
      const id = Math.random().toString(36).slice(2);
      await save({ id, until: Date.now() + MONTH_MS, finished: false });
      return entitlement();
    },
    async manage() {
      const held = await read();
      if (!held) throw new Error("The subscription was bought on another device");
      if (!(await askToConfirm({ ...endSubscription, destructive: true }))) return;
      await save({ ...held, until: 0, finished: false });
      listeners.forEach((listener) => listener());
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
