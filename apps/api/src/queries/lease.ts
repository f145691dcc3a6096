import { setMaxListeners } from "node:events";
import type { Failure } from "@sustento/shared";
import { AnswerFailure } from "../answering/answer-failure";
import type { Runtime } from "../services";
import { recordHeartbeat } from "./progress";
import { cancelTopic, NoLongerRunning } from "./running";

const HEARTBEAT_MS = 2000;

/** A worker's hold on a running query. */
export interface Lease {
  /** Aborts when time is up, or when the query is deleted or released by another process. */
  signal: AbortSignal;
  /** Replaces the earlier limit. */
  limitTime(ms: number, failure: Failure): void;
  end(): void;
}

export function holdLease({ db, wakeups, logger }: Runtime, queryId: string): Lease {
  const work = new AbortController();
  setMaxListeners(0, work.signal);
  let limit: NodeJS.Timeout | undefined;

  function end(): void {
    clearTimeout(limit);
    work.abort(new NoLongerRunning());
  }

  async function beat(): Promise<void> {
    if (!(await recordHeartbeat(db, queryId))) end();
  }

  async function keepBeating(): Promise<void> {
    const cancellation = wakeups.watch(cancelTopic(queryId), work.signal);
    while (await cancellation.next(HEARTBEAT_MS))
      await beat().catch((err: unknown) => logger.warn({ err, queryId }, "heartbeat missed"));
  }

  void keepBeating();
  return {
    signal: work.signal,
    limitTime(ms, failure) {
      clearTimeout(limit);
      limit = setTimeout(() => work.abort(new AnswerFailure(failure)), Math.max(ms, 0));
    },
    end,
  };
}
