import { Logger, parseCronItems, run, type Runner } from "graphile-worker";
import { accountJobs } from "../cron/account-jobs";
import { billingJobs } from "../cron/billing-jobs";
import { queryJobs } from "../cron/query-jobs";
import { retractionJobs } from "../cron/retraction-jobs";
import type { Services } from "../services";

const JOBS = [...accountJobs, ...billingJobs, ...queryJobs, ...retractionJobs];

export function startJobs(services: Services): Promise<Runner> {
  return run({
    pgPool: services.db.$client,
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, (payload: unknown) => job.run(services, payload)]),
    ),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
