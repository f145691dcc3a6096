import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type pg from "pg";
import { DatabaseUnreachable } from "./outage";
import { createPool, type PoolOptions } from "./pool";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
/** For statements that run as well alone as inside a transaction. */
export type Executor = Database | Transaction;

export function connectDatabase(options: PoolOptions): Database {
  const pool = createPool(options);
  const db = drizzle({ client: pool, casing: "snake_case" });
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Left to itself, Drizzle never gives a connection back when BEGIN fails on it, so each outage
  // would shrink the pool for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseUnreachable(cause);
    });
    const session = sessions.get(client) ?? drizzle({ client, casing: "snake_case" });
    sessions.set(client, session);
    try {
      return await session.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}
