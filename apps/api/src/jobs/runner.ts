import { createPool } from "@sustento/db";
import {
  Logger,
  parseCronItems,
  run,
  runTaskList,
  type CronItem,
  type TaskList,
  type WorkerPoolOptions,
} from "graphile-worker";
import type pg from "pg";
import { HOUR_MS } from "../lib/durations";
import { answerJob } from "../queries/answer-job";
import type { Services } from "../services";
import { CHORES } from "./chores";
import type { Job } from "./job";

const CHORE_CONCURRENCY = 4;
/** Each of the two sets of workers keeps one of these for listening. */
const QUEUE_CONNECTIONS = 5;
const POLL_MS = 1000;

export interface RunningJobs {
  /** Takes no more jobs, and waits for those under way. */
  stop(): Promise<void>;
}

function tasksOf(services: Services, jobs: Job[], onStart?: () => void): TaskList {
  const asTask = (job: Job) => async (payload: unknown) => {
    onStart?.();
    await job.run(services, payload).catch((err: unknown) => {
      services.logger.error({ err, job: job.name }, "job failed");
      // The queue stores and logs the message, and the real one may quote a user's text.
      throw new Error("See the log.");
    });
  };
  return Object.fromEntries(jobs.map((job) => [job.name, asTask(job)]));
}

function queueOptions({ logger }: Services): WorkerPoolOptions {
  return {
    noHandleSignals: true,
    logger: new Logger(() => (level: string, _message, meta) => {
      if (level === "error" && !meta?.failure) logger.warn({ err: meta?.error }, "job queue error");
    }),
  };
}

function startAnswerWorkers(services: Services, pgPool: pg.Pool): RunningJobs {
  // Each idle worker would poll by itself. One looks on behalf of all instead, and each that finds
  // a job sends the next to look, so that a backlog drains even while NOTIFY is not heard.
  let stopping = false;
  const look = (): void => void (stopping || workers.nudge(1));
  const workers = runTaskList(
    {
      ...queueOptions(services),
      concurrency: services.settings.ANSWER_CONCURRENCY,
      pollInterval: HOUR_MS,
    },
    tasksOf(services, [answerJob], look),
    pgPool,
  );
  const poll = setInterval(look, POLL_MS);
  return {
    async stop() {
      stopping = true;
      clearInterval(poll);
      await workers.gracefulShutdown();
    },
  };
}

function scheduleOf({ name, schedule }: Job): CronItem[] {
  // The key merges runs that pile up; the backfill makes up for one missed during a restart.
  const options = { jobKey: `scheduled-${name}`, maxAttempts: 5, backfillPeriod: HOUR_MS };
  return schedule ? [{ task: name, match: schedule, options }] : [];
}

/** Answers and chores have separate workers, so that neither can keep the other waiting. */
export async function startJobs(services: Services): Promise<RunningJobs> {
  const pgPool = createPool({
    url: services.settings.DATABASE_URL,
    poolSize: QUEUE_CONNECTIONS,
    onConnectionError: (err) => services.logger.warn({ err }, "job queue connection lost"),
  });
  const chores = await run({
    ...queueOptions(services),
    pgPool,
    concurrency: CHORE_CONCURRENCY,
    taskList: tasksOf(services, CHORES),
    parsedCronItems: parseCronItems(CHORES.flatMap(scheduleOf)),
  });
  const answers = startAnswerWorkers(services, pgPool);
  return {
    async stop() {
      await Promise.allSettled([answers.stop(), chores.stop()]);
      await pgPool.end();
    },
  };
}
