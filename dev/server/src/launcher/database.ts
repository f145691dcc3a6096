import { migrateDatabase } from "@sustento/db";
import pg from "pg";
import { codeOf, LaunchError } from "./launch-error";

const NO_SUCH_DATABASE = "3D000";
const NOT_ALLOWED = "42501";
const FIX = "set DATABASE_URL in .env, as in .env.example";

async function runOnce(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function nameIn(url: URL): string {
  return decodeURIComponent(url.pathname.slice(1));
}

async function createIfMissing(url: URL): Promise<void> {
  try {
    await runOnce(url, "select 1");
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
    await runOnce(
      new URL(`/postgres${url.search}`, url),
      `create database ${pg.escapeIdentifier(nameIn(url))} encoding 'UTF8' template template0`,
    );
  }
}

function adviceFor(error: unknown, url: URL): string {
  const message = error instanceof Error ? error.message : "";
  if (codeOf(error) === NOT_ALLOWED) {
    return `PostgreSQL does not let "${url.username}" create or use the database "${nameIn(url)}". Give that user CREATEDB, or ${FIX}.`;
  }
  // Class 28 is a refused login. With no password at all, the driver gives up before asking.
  if (String(codeOf(error)).startsWith("28") || message.includes("password")) {
    return `PostgreSQL at ${url.host} refused the user "${url.username}" or its password. Please ${FIX}.`;
  }
  const reason = message || String(codeOf(error));
  return `Cannot reach PostgreSQL at ${url.host} (${reason}). Start it, or ${FIX}.`;
}

export async function prepareDatabase(address: string): Promise<void> {
  const url = new URL(address);
  await createIfMissing(url).catch((error: unknown) => {
    throw new LaunchError(adviceFor(error, url));
  });
  await migrateDatabase(address).catch((error: Error) => {
    const { message } = error.cause instanceof Error ? error.cause : error;
    throw new LaunchError(
      `Cannot migrate the database "${nameIn(url)}" (${message}). Name a new one in DATABASE_URL.`,
    );
  });
}
