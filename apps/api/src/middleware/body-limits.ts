import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { t } from "../i18n";
import { ApiError } from "../lib/api-error";
import type { RequestScope } from "../lib/router";

function upTo(kilobytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: kilobytes * 1024,
    onError() {
      throw new ApiError(413, "too_large", t("common:errors.too_large"));
    },
  });
}

const SMALL = upTo(32);
/** Thesis edits carry whole records, and the stores' messages carry certificate chains. */
const LARGER = [
  { under: "/thesis", limit: upTo(512) },
  { under: "/billing", limit: upTo(64) },
];

export const bodyLimits: MiddlewareHandler<RequestScope, string> = (context, next) => {
  if (context.req.method !== "POST") return next();
  const limit = LARGER.find(({ under }) => context.req.path.startsWith(under))?.limit ?? SMALL;
  return limit(context, next);
};
