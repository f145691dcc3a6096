import { entitlements } from "@sustento/db";
import { and, lt } from "drizzle-orm";
import { z } from "zod";
import type { Job } from "../jobs/job";
import { isPurchase, recordStatement } from "./record";
import { InvalidReceipt } from "./store-verifier";

const payloadSchema = z.object({ store: z.string(), purchaseId: z.string() });

/** Asks the store about one purchase, and acknowledges it if the store still waits for that. */
export const checkPurchaseJob: Job = {
  name: "check-purchase",
  async run({ db, clock, logger, stores }, payload) {
    const { store, purchaseId } = payloadSchema.parse(payload);
    const verifier = stores[store];
    if (!verifier) throw new Error(`Billing through ${store} is not configured`);

    const statement = await verifier.verify(purchaseId).catch((err: unknown) => {
      if (!(err instanceof InvalidReceipt)) throw err;
      logger.warn({ err, store }, "store no longer knows a purchase");
    });
    const now = clock.now();
    if (!statement) {
      // A wrong package name gets the same reply, so a paid period is left to run.
      const lapsed = and(isPurchase(store, purchaseId), lt(entitlements.expiresAt, now));
      await db.update(entitlements).set({ nextCheckAt: null }).where(lapsed);
      return;
    }
    const { userId } = await db.transaction((tx) => recordStatement(tx, { store, statement, now }));
    // One that reached nobody stays unacknowledged, and Google refunds it.
    if (userId) await statement.acknowledge?.();
  },
};
