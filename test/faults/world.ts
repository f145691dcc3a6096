import { migrateDatabase } from "@sustento/db";
import { createScratchDatabase } from "@sustento/db/testing";
import type { StandInOptions } from "@sustento/dev-server/stand-ins";
import pg from "pg";
import { startCluster, type User } from "../cluster/cluster";
import { seededRandom } from "../cluster/random";
import type { ReceivedEvent } from "../cluster/requests";
import { startDatabaseLink } from "./database-link";

export interface Scale {
  seed: number;
  /** Users asking at once. */
  askers: number;
  queriesPerScene: number;
  databaseCutMs: number;
  standIns: StandInOptions;
}

/** What one user saw of one query. */
export interface Asked {
  id: string;
  user: User;
  events: ReceivedEvent[];
  deleted?: "query" | "account";
  /** A link that was revoked, or whose query was deleted. */
  endedShareId?: string;
}

export const INVARIANTS = {
  quota: "Users whose `used` differs from their charges",
  doubled: "Queries doubled, lost or stuck",
  events: "Streams with a gap, or without exactly one true ending",
  readable: "Deleted, revoked or others' data that could be read",
  replies: "Wrong replies: 401, 500, a 503 without Retry-After, a hang",
  logs: "Log lines with personal text",
  processes: "Processes that crashed or stopped uncleanly",
  failed: "Queries failed by a fault that should fail none",
};

// The API takes the month from PostgreSQL's now(), so the database gets a now() that can be moved.
async function createDatabaseWithClock() {
  const database = await createScratchDatabase("template0");
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(`
    create table public.clock as select interval '0' as ahead;
    create function public.now() returns timestamptz language sql stable
      as 'select pg_catalog.now() + ahead from public.clock';
    alter database ${database.name} set search_path = public, pg_catalog`);
  await client.end();
  await migrateDatabase(database.url);
  return database;
}

export async function startWorld(scale: Scale) {
  const database = await createDatabaseWithClock();
  const link = await startDatabaseLink(database.url);
  const environment = { DATABASE_URL: link.url };
  const cluster = await startCluster({ database, size: 3, ...scale.standIns, environment });
  const violations: { invariant: keyof typeof INVARIANTS; detail: string }[] = [];

  return {
    ...cluster,
    scale,
    link,
    violations,
    journal: [] as Asked[],
    /** From a process's death or freeze until its last query was released. */
    releaseMs: [] as number[],
    ...seededRandom(scale.seed),
    check(invariant: keyof typeof INVARIANTS, holds: unknown, detail: string) {
      if (!holds) violations.push({ invariant, detail });
    },
    async stop() {
      await cluster.stop();
      link.stop();
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
