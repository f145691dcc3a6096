import { setTimeout as sleep } from "node:timers/promises";
import { providerTurns } from "@sustento/db";
import { sql, type SQL } from "drizzle-orm";
import type { Foundation } from "../../services";
import { LiteratureError } from "../literature-error";

export type Purpose = "search" | "fetch" | "background";

/** Resolves when one request may start, or rejects as "busy" when that would take too long. */
export type TakeTurn = (purpose: Purpose, signal: AbortSignal) => Promise<void>;

/** Requests leave a little late and travel at different speeds. */
const MARGIN_MS = 100;
const WINDOW_MS = 1000 + MARGIN_MS;
/** A fetch may wait longer, since giving up would waste the turns of the searches behind it. */
const MAX_WAIT_MS = { search: 2000, fetch: 4000 };
const BACKGROUND_TRIES = 4;

function milliseconds(count: number): SQL {
  return sql`make_interval(secs => ${count / 1000})`;
}

/**
 * A sliding window over every process: a request starts no sooner than a window after the one
 * `limit` places before it. Unlike even spacing, that never delays a lone question's two requests.
 */
export function sharedTurns({ db, settings }: Pick<Foundation, "db" | "settings">): TakeTurn {
  const limit = settings.NCBI_REQUESTS_PER_SECOND ?? (settings.NCBI_API_KEY ? 10 : 3);
  const { starts, provider } = providerTurns;
  const whenFewerThan = (count: number): SQL =>
    sql`greatest(clock_timestamp(), ${starts}[${count}] + ${milliseconds(WINDOW_MS)})`;

  async function book(condition: SQL): Promise<number | undefined> {
    const [turn] = await db
      .insert(providerTurns)
      .values({ provider: "ncbi", starts: sql`array[clock_timestamp()]` })
      .onConflictDoUpdate({
        target: provider,
        set: { starts: sql`(${whenFewerThan(limit)} || ${starts})[1:${limit}]` },
        setWhere: condition,
      })
      .returning({
        waitMs: sql`1000 * extract(epoch from ${starts}[1] - clock_timestamp())`.mapWith(Number),
      });
    return turn?.waitMs;
  }

  /** Background work never queues, and leaves two thirds of every window to live questions. */
  async function bookSpare(signal: AbortSignal): Promise<number | undefined> {
    const isQuiet = sql`${whenFewerThan(Math.max(1, Math.floor(limit / 3)))} <= clock_timestamp()`;
    for (let tries = 1; ; tries++) {
      const waitMs = await book(isQuiet);
      if (waitMs !== undefined || tries === BACKGROUND_TRIES) return waitMs;
      await sleep(WINDOW_MS, null, { signal });
    }
  }

  return async function takeTurn(purpose, signal): Promise<void> {
    signal.throwIfAborted();
    const waitMs = await (purpose === "background"
      ? bookSpare(signal)
      : book(
          sql`${whenFewerThan(limit)} <= clock_timestamp() + ${milliseconds(MAX_WAIT_MS[purpose])}`,
        ));
    if (waitMs === undefined) throw new LiteratureError("busy");
    if (waitMs <= 0) return;
    const dueAt = performance.now() + waitMs;
    await sleep(waitMs, null, { signal });
    // After a stall, every overdue request would leave at once, on top of other processes' turns.
    if (performance.now() > dueAt + MARGIN_MS) await takeTurn(purpose, signal);
  };
}
