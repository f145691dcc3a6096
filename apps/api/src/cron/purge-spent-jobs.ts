import { sql } from "drizzle-orm";
import type { Job } from "../jobs/job";

/** The queue keeps a job that used up its attempts for ever. A week is enough to look into it. */
export const purgeSpentJobs: Job = {
  name: "purge-spent-jobs",
  schedule: "41 8 * * *",
  async run({ db }) {
    await db.execute(sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and run_at < now() - interval '7 days'
      ))`);
  },
};
