import { entitlements, formerAddresses, formerInviteeDevices } from "@sustento/db";
import { lt } from "drizzle-orm";
import type { Job } from "../jobs/job";
import { currentPeriod } from "../quota/allowance";

/** Keeps the periods that the privacy policy states. It runs just after midnight in Lima. */
export const purgeFormerAccounts: Job = {
  name: "purge-former-accounts",
  schedule: "7 5 * * *",
  async run({ db, clock }) {
    for (const table of [formerAddresses, formerInviteeDevices]) {
      await db.delete(table).where(lt(table.expiresAt, clock.now()));
    }
    await db
      .update(formerAddresses)
      .set({ periodStart: null, used: 0 })
      .where(lt(formerAddresses.periodStart, currentPeriod));
    await db
      .update(entitlements)
      .set({ leftPeriodStart: null, leftUsed: 0 })
      .where(lt(entitlements.leftPeriodStart, currentPeriod));
  },
};
