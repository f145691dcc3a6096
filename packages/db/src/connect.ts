import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
/** For statements that run as well alone as inside a transaction. */
export type Executor = Database | Transaction;

interface ConnectOptions {
  url: string;
  poolSize: number;
  onConnectionError: (error: Error) => void;
}

export function connectDatabase({ url, poolSize, onConnectionError }: ConnectOptions): Database {
  const pool = new pg.Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 5000 });
  // A connection that breaks with no listener would end the process, idle or checked out.
  pool.on("error", onConnectionError);
  pool.on("connect", (client) => client.on("error", onConnectionError));
  return drizzle({ client: pool, casing: "snake_case" });
}
