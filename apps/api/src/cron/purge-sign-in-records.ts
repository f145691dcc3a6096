import { codeEvents, emailCodes, sessions, signInNonces } from "@sustento/db";
import { lt } from "drizzle-orm";
import type { Job } from "../jobs/job";
import { after, DAY_MS } from "../lib/durations";

export const purgeSignInRecords: Job = {
  name: "purge-sign-in-records",
  schedule: "*/15 * * * *",
  async run({ db, clock }) {
    const now = clock.now();
    for (const table of [emailCodes, signInNonces, sessions]) {
      await db.delete(table).where(lt(table.expiresAt, now));
    }
    await db.delete(codeEvents).where(lt(codeEvents.at, after(now, -DAY_MS)));
  },
};
