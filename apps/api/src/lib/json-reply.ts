import type { Context } from "hono";
import type { ContentfulStatusCode } from "hono/utils/http-status";

/** As `context.json`, but with a length, by which the compression middleware skips small replies. */
export function jsonReply(
  context: Context,
  body: unknown,
  status?: ContentfulStatusCode,
): Response {
  const text = JSON.stringify(body);
  return context.body(text, status, {
    "Content-Type": "application/json",
    "Content-Length": String(Buffer.byteLength(text)),
  });
}
