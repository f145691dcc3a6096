import type { Executor } from "@sustento/db";
import { sql } from "drizzle-orm";
import type { Services } from "../services";

export interface Job {
  /** Letters, digits, `_` and `-`. */
  name: string;
  /** A crontab time, in UTC, for a job that runs by itself. */
  schedule?: string;
  run(services: Services, payload: unknown): Promise<void>;
}

/** Inside a transaction, the job exists only if that commits. Retries back off exponentially. */
export async function enqueue(
  db: Executor,
  name: string,
  payload: object,
  maxAttempts: number,
  key: string | null = null,
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts := ${maxAttempts}, job_key := ${key})`,
  );
}
