import type { MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";

// Tokens travel in a header, never in a cookie, so another site's page can do nothing with ours.
export const anyOrigin = cors({ exposeHeaders: ["Retry-After", "X-Request-Id"], maxAge: 7200 });

/** Defaults: a page that needs a wider policy sets its own. */
export const securityHeaders = secureHeaders({
  overwrite: false,
  xFrameOptions: "DENY",
  contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
});

export const noStoreByDefault: MiddlewareHandler = async (context, next) => {
  await next();
  const { headers } = context.res;
  if (!headers.has("Cache-Control")) headers.set("Cache-Control", "no-store");
};
