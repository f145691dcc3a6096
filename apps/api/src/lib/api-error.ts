import type { ErrorCode } from "@sustento/shared";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { t } from "../i18n";

interface Extras {
  retryAfterSeconds?: number;
  runningId?: string;
}

/** A refusal that the caller is meant to see. Its message is Spanish. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: ErrorCode,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message);
  }
}

/** Also the reply for what belongs to someone else. */
export function notFound(): ApiError {
  return new ApiError(404, "not_found", t("common:errors.not_found"));
}

export function unauthorized(): ApiError {
  return new ApiError(401, "unauthorized", t("common:errors.unauthorized"));
}
