import { queries } from "@sustento/db";
import { and, eq, or, sql } from "drizzle-orm";
import { prepared } from "../lib/prepared";
import { repeat } from "../lib/repeat";
import type { Runtime } from "../services";
import { running } from "./running";
import { settleQuery } from "./settle";

const SWEEP_MS = 1000;
const STALE_AFTER = sql`interval '10 seconds'`;

// A query has no heartbeat of its own until a worker starts it, so until then its job speaks for it.
const workerIsGone = sql<boolean>`(
  ${queries.heartbeatAt} < now() - ${STALE_AFTER}
  and (${queries.startedAt} is not null or not exists (
    select from graphile_worker.jobs job
    where job.key = ${queries}.id::text
      and (job.attempts = 0 or job.locked_at > now() - ${STALE_AFTER})
  ))
)`;

const queuedTooLong = sql`(
  ${queries.startedAt} is null
  and ${queries.createdAt} < now() - ${sql.placeholder("searchMs")} * interval '1 ms'
)`;

const columns = { id: queries.id, userId: queries.userId, workerIsGone };
const isAbandoned = and(running, or(workerIsGone, queuedTooLong));
const ofGivenUser = and(isAbandoned, eq(queries.userId, sql.placeholder("userId")));

const select = prepared((db) => ({
  all: db.select(columns).from(queries).where(isAbandoned).prepare("abandoned"),
  ofUser: db.select(columns).from(queries).where(ofGivenUser).prepare("abandoned_of_user"),
}));

async function release(runtime: Runtime, userId?: string): Promise<boolean> {
  const { all, ofUser } = select(runtime.db);
  const searchMs = runtime.settings.SEARCH_TIMEOUT_MS;
  const abandoned = await (userId ? ofUser : all).execute({ userId, searchMs });
  for (const query of abandoned) {
    const failure = query.workerIsGone ? "interrupted" : "search_timeout";
    await settleQuery(runtime, query, { status: "failed", failure });
  }
  return abandoned.length > 0;
}

/** Fails and refunds the user's running query if nobody is working on it. True if it did. */
export function releaseAbandonedQuery(runtime: Runtime, userId: string): Promise<boolean> {
  return release(runtime, userId);
}

/** Does the same for every user, whether or not anyone is looking. */
export function sweepAbandonedQueries(runtime: Runtime, until: AbortSignal): Promise<void> {
  return repeat(() => release(runtime), {
    pauseMs: SWEEP_MS,
    until,
    onError: (err) => runtime.logger.warn({ err }, "sweep failed"),
  });
}
