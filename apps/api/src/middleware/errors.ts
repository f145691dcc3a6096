import { isDatabaseOutage } from "@sustento/db";
import type { ErrorReply } from "@sustento/shared";
import type { Context } from "hono";
import { t } from "../i18n";
import { ApiError } from "../lib/api-error";
import { jsonReply } from "../lib/json-reply";
import type { RequestScope } from "../lib/router";
import { MailError } from "../mail/mailer";

function unavailable(message: string): ApiError {
  return new ApiError(503, "unavailable", message, { retryAfterSeconds: 5 });
}

function asRefusal(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof MailError) return unavailable(t("common:errors.mail_unavailable"));
  if (isDatabaseOutage(error)) return unavailable(t("common:errors.unavailable"));
  return new ApiError(500, "internal", t("common:errors.internal"));
}

export function replyWithError(err: Error, context: Context<RequestScope>): Response {
  if (!(err instanceof ApiError)) context.var.services.logger.error({ err }, "request failed");
  const { status, code, message, extras } = asRefusal(err);
  if (extras.retryAfterSeconds) context.header("Retry-After", String(extras.retryAfterSeconds));
  const reply: ErrorReply = { error: { code, message, runningId: extras.runningId } };
  return jsonReply(context, reply, status);
}
