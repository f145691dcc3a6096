import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { RequestScope } from "../lib/router";
import type { Services } from "../services";
import { clientAddress } from "./client-address";

/** Hands each request its services, with a logger that names it, and logs and times its reply. */
export function requestScope(services: Services): MiddlewareHandler<RequestScope> {
  return async (context, next) => {
    const startedAt = performance.now();
    const requestId = crypto.randomUUID();
    const logger = services.logger.child({ requestId });
    const peer = (context.env as HttpBindings | undefined)?.incoming.socket.remoteAddress;
    const forwardedFor = context.req.header("X-Forwarded-For");
    const { TRUSTED_PROXY_HOPS } = services.settings;
    context.set("services", { ...services, logger });
    context.set("clientAddress", clientAddress(peer, forwardedFor, TRUSTED_PROXY_HOPS));

    await next();

    context.res.headers.set("X-Request-Id", requestId);
    // The route's pattern, never the path: a share link's id is all it takes to read an answer.
    const route = routePath(context);
    const labels = { method: context.req.method, route, status: context.res.status };
    const ms = performance.now() - startedAt;
    services.metrics.requestSeconds.observe(labels, ms / 1000);
    const level = route.startsWith("/health") ? "debug" : "info";
    logger[level]({ ...labels, ms: Math.round(ms) }, "request");
  };
}
