import { entitlements } from "@sustento/db";
import { and, inArray, lte } from "drizzle-orm";
import { checkPurchaseJob } from "../billing/check-job";
import { enqueue, type Job } from "../jobs/job";
import { after, HOUR_MS } from "../lib/durations";

const ATTEMPTS = 3;

/** A check that succeeds sets the time of the next. One that fails comes up again in an hour. */
export const queuePurchaseChecks: Job = {
  name: "queue-purchase-checks",
  schedule: "*/5 * * * *",
  async run({ db, clock, stores }) {
    const now = clock.now();
    await db.transaction(async (tx) => {
      const due = await tx
        .update(entitlements)
        .set({ nextCheckAt: after(now, HOUR_MS) })
        .where(
          and(lte(entitlements.nextCheckAt, now), inArray(entitlements.store, Object.keys(stores))),
        )
        .returning({ store: entitlements.store, purchaseId: entitlements.purchaseId });
      for (const purchase of due) await enqueue(tx, checkPurchaseJob.name, purchase, ATTEMPTS);
    });
  },
};
