import { MARGIN_MS } from "./book-turn";

interface Booking {
  waitMs: number;
  /** Several questions depend on it, so it is the last to lose its place. */
  isShared?: boolean;
}

/** True when the caller may go, false when it must book again. */
type WaitInLine = (booking: Booking, signal: AbortSignal) => Promise<boolean>;

/**
 * A process's booked turns go to whoever has waited longest. A turn that the process stalled through
 * is void, since using it would crowd the next ones. The latest to arrive pays for it: sending the
 * first to the back would make everyone wait twice, and give up with their turns already spent.
 */
export function waitingLine(): WaitInLine {
  const line = new Map<(mayGo: boolean) => void, Booking>();

  return (booking, signal) => {
    const voidAt = performance.now() + booking.waitMs + MARGIN_MS;
    setTimeout(() => {
      const waiting = [...line.keys()];
      if (performance.now() <= voidAt) return waiting[0]?.(true);
      const loser = waiting.findLast((each) => !line.get(each)?.isShared) ?? waiting.at(-1);
      loser?.(false);
    }, booking.waitMs);

    return new Promise((resolve) => {
      const giveUp = (): void => leave(false);
      function leave(mayGo: boolean): void {
        line.delete(leave);
        signal.removeEventListener("abort", giveUp);
        resolve(mayGo);
      }
      line.set(leave, booking);
      signal.addEventListener("abort", giveUp);
      if (signal.aborted) giveUp();
    });
  };
}
