import { queries } from "@sustento/db";
import { sql, type Placeholder, type SQL } from "drizzle-orm";

/** Spelled without parameters, so that the planner can match it to the partial index. */
export const running = sql`${queries.status} in ('searching', 'drafting')`;

/** Guards every write of a job: its query may have been deleted or released meanwhile. */
export function stillRunning(queryId: string | Placeholder): SQL {
  return sql`${queries.id} = ${queryId} and ${running}`;
}

/** Woken whenever the query has something new for its streams. */
export function progressTopic(queryId: string): string {
  return `progress:${queryId}`;
}

/** Woken when the query's job should stop. */
export function cancelTopic(queryId: string): string {
  return `cancel:${queryId}`;
}

export class NoLongerRunning extends Error {}
