import { queries, users, type Transaction } from "@sustento/db";
import { and, eq, isNull, sql } from "drizzle-orm";
import { t } from "../i18n";
import { ApiError, unauthorized } from "../lib/api-error";
import { askToWait } from "../lib/rate-limit";
import { readAllowance } from "../quota/allowance";
import { throttledSeconds } from "../quota/throttle";
import type { Settings } from "../settings";
import { running } from "./running";

const BUSY_RETRY_SECONDS = 10;

export function busy(): ApiError {
  return new ApiError(503, "unavailable", t("queries:errors.busy"), {
    retryAfterSeconds: BUSY_RETRY_SECONDS,
  });
}

/** Refuses a new query that may not start now. The user's row must be locked. */
export async function admitQuery(
  tx: Transaction,
  settings: Settings,
  userId: string,
): Promise<void> {
  const [facts] = await tx
    .select({
      runningId: sql<string | null>`${tx
        .select({ id: queries.id })
        .from(queries)
        .where(and(eq(queries.userId, userId), running))}`,
      throttledSeconds: throttledSeconds(userId),
      waiting: tx.$count(queries, and(running, isNull(queries.startedAt))),
    })
    .from(users)
    .where(eq(users.id, userId));
  if (!facts) throw unauthorized();
  if (facts.runningId)
    throw new ApiError(409, "query_running", t("queries:errors.query_running"), {
      runningId: facts.runningId,
    });

  const { quota } = await readAllowance(tx, userId);
  if (quota.remaining === 0)
    throw new ApiError(402, "quota_exhausted", t("queries:errors.quota_exhausted"));
  if (facts.throttledSeconds) throw askToWait("too_many_uncharged", facts.throttledSeconds);
  if (facts.waiting >= settings.ANSWER_QUEUE_LIMIT) throw busy();
}
