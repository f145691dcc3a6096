import { EventEmitter, once } from "node:events";
import { createPool } from "@sustento/db";
import { sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Logger } from "pino";
import { repeat } from "./repeat";

const CHANNEL = "sustento_wakeups";
const RECONNECT_MS = 1000;
/** A connection that only listens would never notice that its link has gone silent. */
const PING_MS = 15_000;

export interface Watch {
  /**
   * Resolves at the topic's next wake-up, at once if one came since the last call, or else after
   * `withinMs`, since a wake-up can be lost. False once the watch has ended.
   */
  next(withinMs: number): Promise<boolean>;
}

/** Lets any process wake whoever watches a topic. A wake-up only says "look again". */
export interface Wakeups {
  watch(topic: string, until: AbortSignal): Watch;
  close(): Promise<void>;
}

/** Select or return this in a statement: watchers wake when it commits. */
export function wake(topic: string | Placeholder): SQL {
  return sql`pg_notify(${CHANNEL}, ${topic})`;
}

function watchTopic(topics: EventEmitter, topic: string, until: AbortSignal): Watch {
  let woken = false;
  let resume: (() => void) | undefined;
  const onWake = (): void => {
    woken = true;
    resume?.();
  };
  if (!until.aborted) topics.on(topic, onWake);
  until.addEventListener("abort", () => {
    topics.off(topic, onWake);
    onWake();
  });
  return {
    async next(withinMs) {
      if (!woken && !until.aborted) {
        const timer = setTimeout(onWake, withinMs);
        await new Promise<void>((resolve) => (resume = resolve));
        clearTimeout(timer);
      }
      woken = false;
      return !until.aborted;
    },
  };
}

/** One LISTEN connection for the whole process, opened by the first watch. */
export function createWakeups(url: string, logger: Logger): Wakeups {
  const topics = new EventEmitter().setMaxListeners(0);
  const closing = new AbortController();
  const { signal } = closing;
  const onConnectionError = (err: unknown): void => {
    if (!signal.aborted) logger.warn({ err }, "wake-up connection lost");
  };
  const pool = createPool({ url, poolSize: 1, onConnectionError });
  let listening: Promise<void> | undefined;

  async function listenUntilBroken(): Promise<void> {
    const client = await pool.connect();
    const ping = setInterval(() => void client.query("select").catch(onConnectionError), PING_MS);
    try {
      client.on("notification", ({ payload = "" }) => topics.emit(payload));
      await client.query(`listen ${CHANNEL}`);
      // Whatever happened before this moment was not heard.
      for (const topic of topics.eventNames()) topics.emit(topic);
      await once(client, "error", { signal });
    } finally {
      clearInterval(ping);
      client.release(true);
    }
  }

  return {
    watch(topic, until) {
      listening ??= repeat(listenUntilBroken, {
        pauseMs: RECONNECT_MS,
        until: signal,
        onError: onConnectionError,
      });
      return watchTopic(topics, topic, until);
    },
    async close() {
      closing.abort();
      await listening;
      await pool.end();
    },
  };
}
