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

export function rateLimited(retryAfterSeconds: number): ApiError {
  const count = Math.ceil(retryAfterSeconds / 60);
  return new ApiError(429, "rate_limited", t("common:errors.rate_limited", { count }), {
    retryAfterSeconds,
  });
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
      ? rateLimited(Math.ceil(reason.msBeforeNext / 1000))
      : new DatabaseUnreachable(reason);
  });
}
