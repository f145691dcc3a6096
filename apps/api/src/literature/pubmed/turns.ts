import { setTimeout as sleep } from "node:timers/promises";
import type { Foundation } from "../../services";
import { LiteratureError } from "../literature-error";
import { turnBooker, WINDOW_MS } from "./book-turn";
import { waitingLine } from "./waiting-line";

export type Purpose = "search" | "broadening" | "fetch" | "background";

/** Resolves when one request may start, or rejects as "busy" when that would take too long. */
export type TakeTurn = (purpose: Purpose, signal: AbortSignal) => Promise<void>;

const BACKGROUND_TRIES = 4;
const MAX_LINGER_MS = 1000;

export function sharedTurns({ db, settings }: Pick<Foundation, "db" | "settings">): TakeTurn {
  const limit = settings.NCBI_REQUESTS_PER_SECOND ?? (settings.NCBI_API_KEY ? 10 : 3);
  const maxWaitMs = {
    // Three turns: it stays out of a queue, yet even without a key a lone question is never refused.
    broadening: (3 * WINDOW_MS) / limit,
    search: 1500,
    // Giving up would waste the turns of the searches behind it.
    fetch: 4000,
  };
  const book = turnBooker(db, limit);
  const waitInLine = waitingLine();
  let lastWaitMs = 0;

  /** Background work never queues, and leaves two thirds of every window to live questions. */
  async function bookSpare(signal: AbortSignal): Promise<number | undefined> {
    for (let tries = 1; ; tries++) {
      const waitMs = await book({ withinMs: 0, fewerThan: Math.max(1, Math.floor(limit / 3)) });
      if (waitMs !== undefined || tries === BACKGROUND_TRIES) return waitMs;
      await sleep(WINDOW_MS, null, { signal });
    }
  }

  return async (purpose, signal) => {
    // While there is a queue, a fetch first waits for company, which leaves more turns to searches.
    if (purpose === "fetch" && lastWaitMs > 0)
      await sleep(Math.min(lastWaitMs, MAX_LINGER_MS), null, { signal });
    for (;;) {
      signal.throwIfAborted();
      const waitMs = await (purpose === "background"
        ? bookSpare(signal)
        : book({ withinMs: maxWaitMs[purpose], fewerThan: limit }));
      if (waitMs === undefined) throw new LiteratureError("busy");
      lastWaitMs = waitMs;
      if (waitMs <= 0 || (await waitInLine({ waitMs, isShared: purpose === "fetch" }, signal)))
        return;
    }
  };
}
