import { sql } from "drizzle-orm";
import { vi } from "vitest";

/** Starts the calls in order, each once the last is stuck behind what `hold` locked, then lets go. */
export async function queuedBehind({ db }, hold, calls) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const replies = [];
  await db.transaction(async (tx) => {
    await hold(tx);
    for (const call of calls) {
      replies.push(call());
      await vi.waitUntil(async () => (await db.execute(waiting)).rowCount === replies.length, 7000);
    }
  });
  return (await Promise.all(replies)).map(({ status }) => status);
}
