import { focusManager } from "@tanstack/react-query";
import { startOfToday } from "date-fns/startOfToday";
import { useSyncExternalStore } from "react";

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  const stop = focusManager.subscribe(check);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The start of the phone's day, in milliseconds; it moves on while the app stays open. */
export function useToday(): number {
  return useSyncExternalStore(subscribe, () => startOfToday().getTime());
}
