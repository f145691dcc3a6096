import { sql } from "drizzle-orm";
import { createRouter } from "../lib/router";

export const healthRoutes = createRouter();

healthRoutes.get("/health", async (context) => {
  await context.var.services.db.execute(sql`select 1`);
  return context.json({ status: "ready" });
});
