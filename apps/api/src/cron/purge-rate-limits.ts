import { rateLimits } from "@sustento/db";
import { lt } from "drizzle-orm";
import type { Job } from "../jobs/job";

export const purgeRateLimits: Job = {
  name: "purge-rate-limits",
  schedule: "*/15 * * * *",
  async run({ db, clock }) {
    await db.delete(rateLimits).where(lt(rateLimits.expire, clock.now().getTime()));
  },
};
