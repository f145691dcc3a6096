import { useSyncExternalStore } from "react";
import { secondsUntilResend } from "@/lib/code-wait";

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, 250);
  return () => clearInterval(timer);
}

/** Read from the clock, since timers stop while the user is in their mail app. */
export function useResendWait(sentAt: number): number {
  return useSyncExternalStore(subscribe, () => secondsUntilResend(sentAt));
}
