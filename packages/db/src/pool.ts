import type { Socket } from "node:net";
import pg from "pg";

const CONNECT_MS = 5000;
const STATEMENT_MS = 8000;
/** Past this, the server has not even said that the statement timed out: the link is dead. */
const SILENCE_MS = STATEMENT_MS + 1000;

export interface PoolOptions {
  url: string;
  poolSize: number;
  onConnectionError: (error: Error) => void;
}

// pg's own `query_timeout` leaves the connection in the pool, mid-statement or mid-transaction.
function dropWhenSilent(client: pg.PoolClient): void {
  const socket = client.connection.stream as Socket;
  let answeredBytes = socket.bytesWritten;
  client.on("drain", () => (answeredBytes = socket.bytesWritten));
  socket.setTimeout(SILENCE_MS).on("timeout", () => {
    if (socket.bytesWritten > answeredBytes) socket.destroy();
  });
}

export function createPool({ url, poolSize, onConnectionError }: PoolOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_MS,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_MS,
    statement_timeout: STATEMENT_MS,
    // A frozen process must not hold a user's row locked.
    idle_in_transaction_session_timeout: STATEMENT_MS,
  });
  // A connection that breaks with no listener would end the process, idle or checked out.
  pool.on("error", onConnectionError);
  pool.on("connect", (client) => {
    client.on("error", onConnectionError);
    dropWhenSilent(client);
  });
  return pool;
}
