import { sql } from "drizzle-orm";
import { jsonReply } from "../lib/json-reply";
import { createRouter } from "../lib/router";

export const healthRoutes = createRouter();

healthRoutes.get("/health", async (context) => {
  await context.var.services.db.execute(sql`select 1`);
  return jsonReply(context, { status: "ready" });
});

// Needs no database, since restarting the process would not bring that back.
healthRoutes.get("/health/live", (context) => jsonReply(context, { status: "alive" }));
