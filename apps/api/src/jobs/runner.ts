import { setTimeout as sleep } from "node:timers/promises";
import { createPool } from "@sustento/db";
import { Logger, parseCronItems, run, type Runner } from "graphile-worker";
import { accountJobs } from "../cron/account-jobs";
import { billingJobs } from "../cron/billing-jobs";
import { queryJobs } from "../cron/query-jobs";
import { retractionJobs } from "../cron/retraction-jobs";
import { releaseAllAbandoned } from "../queries/abandoned";
import { answerJob } from "../queries/answer-job";
import type { Services } from "../services";
import type { Job } from "./job";

const CHORES = [...accountJobs, ...billingJobs, ...queryJobs, ...retractionJobs];

export interface RunningJobs {
  stop(): Promise<void>;
}

export async function startJobs(services: Services): Promise<RunningJobs> {
  const { settings, logger } = services;
  const pgPool = createPool({
    url: settings.DATABASE_URL,
    poolSize: 5,
    onConnectionError: (err) => logger.warn({ err }, "job queue connection lost"),
  });
  const start = (jobs: Job[], concurrency: number): Promise<Runner> =>
    run({
      pgPool,
      concurrency,
      noHandleSignals: true,
      logger: new Logger(() => () => undefined),
      taskList: Object.fromEntries(
        jobs.map((job) => [job.name, (payload: unknown) => job.run(services, payload)]),
      ),
      parsedCronItems: parseCronItems(
        jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
      ),
    });
  const runners = [await start([answerJob], settings.ANSWER_CONCURRENCY), await start(CHORES, 4)];
  const stopping = new AbortController();
  const sweeping = (async () => {
    while (!stopping.signal.aborted) {
      await releaseAllAbandoned(services).catch((err: unknown) =>
        logger.warn({ err }, "sweep failed"),
      );
      await sleep(2000, undefined, stopping).catch(() => undefined);
    }
  })();
  return {
    async stop() {
      stopping.abort();
      await Promise.all([sweeping, ...runners.map((runner) => runner.stop())]);
      await pgPool.end();
    },
  };
}
