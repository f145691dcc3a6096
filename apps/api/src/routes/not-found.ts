import type { Context } from "hono";
import { t } from "../i18n";
import { notFound } from "../lib/api-error";
import type { RequestScope } from "../lib/router";
import { replyWithError } from "../middleware/errors";
import { sendPage } from "../pages/layout";
import { messagePage } from "../pages/message-page";

/** A page for someone who followed a broken link, and the usual error for a program. */
export function replyNotFound(context: Context<RequestScope>): Response | Promise<Response> {
  return context.req.header("Accept")?.includes("text/html")
    ? sendPage(context, messagePage(404, t("pages:missingTitle"), t("pages:missing")))
    : replyWithError(notFound(), context);
}
