import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DOCK_HEIGHT, space } from "@/theme";

/** How far a dock floats above the bottom edge. */
export function useDockLift(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg);
}

/** The padding that lets scrolling content end above the home bar, and above the tabs if any. */
export function useBottomClearance(): number {
  const underTabs = use(BottomTabBarHeightContext) !== undefined;
  return useDockLift() + (underTabs ? DOCK_HEIGHT + space.lg : 0);
}
