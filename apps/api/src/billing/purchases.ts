import { entitlements } from "@sustento/db";
import type { billingEndpoints, PurchaseStatus, ReplyOf } from "@sustento/shared";
import { eq } from "drizzle-orm";
import { t } from "../i18n";
import { enqueue } from "../jobs/job";
import { ApiError, notFound } from "../lib/api-error";
import { spend } from "../lib/rate-limit";
import type { Services } from "../services";
import { checkPurchaseJob } from "./check-job";
import { recordStatement } from "./record";
import { givesPro } from "./standing";
import { InvalidReceipt, StoreUnreachable } from "./store-verifier";

const REPORTS = { name: "purchase-report", points: 120, seconds: 3600 };
// With the queue's back-off this outlasts the three days that Google waits.
const ACKNOWLEDGE_ATTEMPTS = 25;

function refuse({ logger }: Services, store: string, err: unknown): never {
  if (err instanceof InvalidReceipt) {
    logger.warn({ err, store }, "receipt refused");
    throw new ApiError(422, "purchase_invalid", t("billing:invalid"));
  }
  if (!(err instanceof StoreUnreachable)) throw err;
  logger.error({ err, store }, "store unreachable");
  throw new ApiError(503, "unavailable", t("billing:unreachable"), { retryAfterSeconds: 30 });
}

export async function readBilling(
  { db, clock, stores }: Services,
  userId: string,
): Promise<ReplyOf<typeof billingEndpoints.read>> {
  const owned = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  return {
    stores: Object.keys(stores),
    subscribedIn: owned.find((held) => givesPro(held, clock.now()))?.store ?? null,
  };
}

export async function reportPurchase(
  services: Services,
  reporterId: string,
  { store, receipt }: { store: string; receipt: string },
): Promise<PurchaseStatus> {
  const { db, clock, stores } = services;
  const verifier = Object.hasOwn(stores, store) && stores[store];
  if (!verifier) throw new ApiError(422, "purchase_invalid", t("billing:store_off"));
  await spend(services, REPORTS, reporterId);
  const statement = await verifier.verify(receipt).catch((err) => refuse(services, store, err));

  const now = clock.now();
  const held = await db.transaction(async (tx) => {
    const recorded = await recordStatement(tx, { store, statement, now, reporterId });
    const { purchaseId, acknowledge } = statement;
    if (acknowledge)
      await enqueue(tx, checkPurchaseJob.name, { store, purchaseId }, ACKNOWLEDGE_ATTEMPTS);
    return recorded;
  });

  const active = givesPro(held, now);
  if (!active && statement.status !== "pending") return "ended";
  if (held.userId !== reporterId) throw new ApiError(409, "purchase_taken", t("billing:taken"));
  return active ? "active" : "pending";
}

export async function takeNotification(
  services: Services,
  store: string,
  payload: string,
): Promise<void> {
  const { db, clock, stores } = services;
  const read = stores[store]?.readNotification;
  if (!read) throw notFound();
  const statement = await read(payload).catch((err) => refuse(services, store, err));
  if (statement)
    await db.transaction((tx) => recordStatement(tx, { store, statement, now: clock.now() }));
}
