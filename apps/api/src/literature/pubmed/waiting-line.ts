import { MARGIN_MS } from "./book-turn";

/** Hands in a turn that is due in `waitMs`. True when the caller may go, false when it must book again. */
type WaitInLine = (waitMs: number, signal: AbortSignal) => Promise<boolean>;

/**
 * A process's booked turns go to whoever has waited longest. A turn that the process stalled through
 * is void, since using it would crowd the next ones. The latest to arrive pays for it: sending the
 * first to the back would make everyone wait twice, and give up with their turns already spent.
 */
export function waitingLine(): WaitInLine {
  const line = new Set<(mayGo: boolean) => void>();

  return (waitMs, signal) => {
    const voidAt = performance.now() + waitMs + MARGIN_MS;
    setTimeout(() => {
      const isInTime = performance.now() <= voidAt;
      [...line].at(isInTime ? 0 : -1)?.(isInTime);
    }, waitMs);

    return new Promise((resolve) => {
      const giveUp = (): void => leave(false);
      function leave(mayGo: boolean): void {
        line.delete(leave);
        signal.removeEventListener("abort", giveUp);
        resolve(mayGo);
      }
      line.add(leave);
      signal.addEventListener("abort", giveUp);
      if (signal.aborted) giveUp();
    });
  };
}
