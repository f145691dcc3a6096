import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { Connectivity } from "@/services/services";

/** Makes TanStack Query's managers the one place that knows "online" and "in the foreground". */
export function useAppSignals(connectivity: Connectivity): void {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, [connectivity]);
}
