import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While active, Android's back gesture calls `onBack` and leaves the screen where it is. */
export function useHardwareBack(active: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
