import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import pg from "pg";
import { migrateDatabase } from "../src";

const envFile = new URL("../../../.env", import.meta.url);
if (existsSync(envFile)) process.loadEnvFile(envFile);

function urlOf(database: string) {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://postgres@localhost:5432");
  url.pathname = database;
  return url.href;
}

async function administer(statement: string) {
  const client = new pg.Client({ connectionString: urlOf("postgres") });
  await client.connect().catch((cause) => {
    throw new Error("Tests need PostgreSQL: start it, or set DATABASE_URL in .env.", { cause });
  });
  await client.query(statement).finally(() => client.end());
}

/** A new, migrated database on the server at DATABASE_URL. Copying a template is quicker. */
export async function createScratchDatabase(template?: string) {
  const name = `sustento_test_${randomBytes(6).toString("hex")}`;
  const url = urlOf(name);
  await administer(`create database ${name} encoding 'UTF8' template ${template ?? "template0"}`);
  if (!template) await migrateDatabase(url);
  return { name, url, drop: () => administer(`drop database ${name} with (force)`) };
}
