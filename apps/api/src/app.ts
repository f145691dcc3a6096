import { cors } from "hono/cors";
import { notFound } from "./lib/api-error";
import { createRouter, type Router } from "./lib/router";
import { replyWithError } from "./middleware/errors";
import { accountRoutes } from "./routes/account";
import { authRoutes } from "./routes/auth";
import { billingRoutes } from "./routes/billing";
import { healthRoutes } from "./routes/health";
import { lookupRoutes } from "./routes/lookups";
import { pageRoutes } from "./routes/pages";
import { queryRoutes } from "./routes/queries";
import { shareRoutes } from "./routes/shares";
import { BEARER_SCHEME } from "./routes/support/describe-endpoint";
import { thesisRoutes } from "./routes/thesis";
import type { Services } from "./services";

const ROUTES = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  billingRoutes,
  queryRoutes,
  shareRoutes,
  thesisRoutes,
  lookupRoutes,
  pageRoutes,
];

export function createApp(services: Services): Router {
  const app = createRouter();
  app.use(async (context, next) => {
    context.set("services", services);
    context.set("clientAddress", "unknown");
    await next();
  });
  // Tokens travel in a header, never in a cookie, so another site's page can do nothing with ours.
  app.use(cors({ exposeHeaders: ["Retry-After"], maxAge: 7200 }));
  for (const routes of ROUTES) app.route("/", routes);
  app.openAPIRegistry.registerComponent("securitySchemes", BEARER_SCHEME, {
    type: "http",
    scheme: "bearer",
  });
  app.doc31("/openapi.json", { openapi: "3.1.0", info: { title: "Sustento", version: "1" } });
  app.notFound((context) => replyWithError(notFound(), context));
  app.onError(replyWithError);
  return app;
}
