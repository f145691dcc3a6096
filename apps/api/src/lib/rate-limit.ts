import { DatabaseUnreachable } from "@sustento/db";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { t } from "../i18n";
import type { Foundation } from "../services";
import { ApiError } from "./api-error";
import { keyedHash } from "./keyed-hash";

export interface RateLimit {
  name: string;
  points: number;
  seconds: number;
}

function waitText(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? t("common:wait.minutes", { count: minutes })
    : t("common:wait.hours", { count: Math.ceil(minutes / 60) });
}

export function askToWait(
  cause: "too_many_calls" | "too_many_codes" | "too_many_guesses" | "too_many_uncharged",
  retryAfterSeconds: number,
): ApiError {
  const code = cause === "too_many_guesses" ? "too_many_attempts" : "rate_limited";
  const message = t(`common:wait.${cause}`, { wait: waitText(retryAfterSeconds) });
  return new ApiError(429, code, message, { retryAfterSeconds });
}

/** Counts one use across all processes, or refuses with a 429. Call it outside transactions. */
export async function spend(
  { db, settings }: Foundation,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.seconds,
  });
  await limiter.consume(keyedHash(settings, "rate", subject)).catch((reason: unknown) => {
    throw reason instanceof RateLimiterRes
      ? askToWait("too_many_calls", Math.ceil(reason.msBeforeNext / 1000))
      : new DatabaseUnreachable(reason);
  });
}
