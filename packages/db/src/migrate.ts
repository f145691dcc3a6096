import { createRequire } from "node:module";
import path from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import pg from "pg";

/** Brings our tables and the job queue's up to date. Several processes may call it at once. */
export async function migrateDatabase(url: string): Promise<void> {
  const manifest = createRequire(import.meta.url).resolve("@sustento/db/package.json");
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('sustento_migrations'))");
    await migrate(drizzle({ client }), {
      migrationsFolder: path.join(path.dirname(manifest), "migrations"),
    });
    await runMigrations({ connectionString: url });
  } finally {
    await client.end();
  }
}
