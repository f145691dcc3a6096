import { billingEndpoints, type PurchaseStatus } from "@sustento/shared";
import { isFinalRefusal, isRefusal } from "./backend";
import type { Billing, StorePurchase } from "./billing";
import { cacheKeys } from "./cache-keys";
import type { UserSpace } from "./user-space";

export const CATCH_UP_KEY = ["purchases"];

export type PurchaseOutcome =
  | "bought"
  | "restored"
  | "pending"
  | "undelivered"
  | "nothingToRestore"
  | "failed"
  | "storeSilent"
  | "cancelled";

async function deliver(
  { api }: UserSpace,
  store: string,
  purchase: StorePurchase,
): Promise<PurchaseStatus> {
  // If finishing fails, the store offers the purchase again, which is harmless.
  const finish = (): Promise<void> => purchase.finish().catch(() => undefined);
  try {
    const { status } = await api.call(billingEndpoints.report, {
      store,
      receipt: purchase.receipt,
    });
    if (status !== "pending") await finish();
    return status;
  } catch (error) {
    // The backend has given it to its owner.
    if (isRefusal(error, "purchase_taken")) await finish();
    throw error;
  }
}

/** Resolves to the best status among them. One that is refused does not hold up the rest. */
async function deliverAll(
  space: UserSpace,
  { store }: Billing,
  purchases: StorePurchase[],
): Promise<PurchaseStatus> {
  const statuses = new Set<PurchaseStatus>();
  const failures: unknown[] = [];
  for (const purchase of purchases) {
    await deliver(space, store, purchase).then(
      (status) => statuses.add(status),
      (error: unknown) => failures.push(error),
    );
  }
  if (statuses.size > 0) void space.queryClient.invalidateQueries({ queryKey: cacheKeys.account });
  if (statuses.has("active")) return "active";
  if (failures.length > 0) throw failures.find((error) => !isFinalRefusal(error)) ?? failures[0];
  return statuses.has("pending") ? "pending" : "ended";
}

export async function buy(
  space: UserSpace,
  billing: Billing,
  productId: string,
): Promise<PurchaseOutcome> {
  const made = await billing.purchase(productId, space.userId).catch(() => "failed" as const);
  if (typeof made === "string") return made;
  try {
    const status = await deliverAll(space, billing, made);
    return ({ active: "bought", pending: "pending", ended: "failed" } as const)[status];
  } catch (error) {
    if (isFinalRefusal(error)) throw error;
    void space.queryClient.invalidateQueries({ queryKey: CATCH_UP_KEY });
    return "undelivered";
  }
}

export async function restore(space: UserSpace, billing: Billing): Promise<PurchaseOutcome> {
  const found = await billing.restore().catch(() => "storeSilent" as const);
  if (typeof found === "string") return found;
  const status = await deliverAll(space, billing, found);
  return ({ active: "restored", pending: "pending", ended: "nothingToRestore" } as const)[status];
}

/** Sends what is unfinished and, for a user without Pro, whatever the store holds as current. */
export async function catchUp(
  space: UserSpace,
  billing: Billing,
  hasPro: boolean,
): Promise<PurchaseStatus> {
  const held = await billing.entitlement().catch(() => []);
  const news = held.filter(({ finished }) => !finished || !hasPro);
  return deliverAll(space, billing, news);
}
