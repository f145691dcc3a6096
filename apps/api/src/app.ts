import { compress } from "hono/compress";
import { createRouter, type Router } from "./lib/router";
import { bodyLimits } from "./middleware/body-limits";
import { replyWithError } from "./middleware/errors";
import { anyOrigin, noStoreByDefault, securityHeaders } from "./middleware/headers";
import { requestScope } from "./middleware/request-scope";
import { accountRoutes } from "./routes/account";
import { authRoutes } from "./routes/auth";
import { billingRoutes } from "./routes/billing";
import { healthRoutes } from "./routes/health";
import { lookupRoutes } from "./routes/lookups";
import { replyNotFound } from "./routes/not-found";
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
  app.use(requestScope(services), anyOrigin, securityHeaders, noStoreByDefault);
  app.use(compress(), bodyLimits);
  for (const routes of ROUTES) app.route("/", routes);
  app.openAPIRegistry.registerComponent("securitySchemes", BEARER_SCHEME, {
    type: "http",
    scheme: "bearer",
  });
  app.doc31("/openapi.json", { openapi: "3.1.0", info: { title: "Sustento", version: "1" } });
  app.notFound(replyNotFound);
  app.onError(replyWithError);
  return app;
}
