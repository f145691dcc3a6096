import { providerTurns, type Database } from "@sustento/db";
import { sql, type Placeholder, type SQL } from "drizzle-orm";

/** Requests leave a little late and travel at different speeds. */
export const MARGIN_MS = 100;
export const WINDOW_MS = 1000 + MARGIN_MS;

/** Book only if, `withinMs` from now, the window holds fewer than `fewerThan` requests. */
type Condition = { withinMs: number; fewerThan: number };

/** Gives the time until the booked turn, or undefined when it booked none. */
type BookTurn = (condition: Condition) => Promise<number | undefined>;

const { starts, provider } = providerTurns;

function milliseconds(count: number | Placeholder): SQL {
  return sql`${count}::float8 * interval '1 ms'`;
}

function whenFewerThan(count: number | Placeholder): SQL {
  return sql`greatest(clock_timestamp(), ${starts}[${count}] + ${milliseconds(WINDOW_MS)})`;
}

/**
 * A sliding window over every process: a request starts no sooner than a window after the one
 * `limit` places before it. Unlike even spacing, that never delays a lone question's two requests.
 */
export function turnBooker(db: Database, limit: number): BookTurn {
  const latest = sql`clock_timestamp() + ${milliseconds(sql.placeholder("withinMs"))}`;
  const booking = db
    .insert(providerTurns)
    .values({ provider: "ncbi", starts: sql`array[clock_timestamp()]` })
    .onConflictDoUpdate({
      target: provider,
      set: { starts: sql`(${whenFewerThan(limit)} || ${starts})[1:${limit}]` },
      setWhere: sql`${whenFewerThan(sql.placeholder("fewerThan"))} <= ${latest}`,
    })
    .returning({
      waitMs: sql`1000 * extract(epoch from ${starts}[1] - clock_timestamp())`.mapWith(Number),
      // Waiting for the disk would make the request late, and keep the row from every other process.
      unflushed: sql`set_config('synchronous_commit', 'off', true)`,
    })
    .prepare("book_turn");
  return async (condition) => (await booking.execute(condition))[0]?.waitMs;
}
