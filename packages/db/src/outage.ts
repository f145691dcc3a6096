import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

// SQLSTATEs that say "not now" and nothing about the statement: connection, standby or idle
// time-out, login, missing database, deadlock, resources, locks, shutdown or time-out, and I/O.
const NOT_NOW = /^(08|25006|25P03|28|3D|40|53|55|57|58)/;

export class DatabaseUnreachable extends Error {
  constructor(cause: unknown) {
    super("The database could not be reached", { cause });
  }
}

/** True when the same request may well succeed later. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseUnreachable) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  return !(error.cause instanceof pg.DatabaseError) || NOT_NOW.test(error.cause.code ?? "");
}
