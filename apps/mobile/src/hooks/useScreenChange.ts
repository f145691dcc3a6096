import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";

/** While active, calls `onChange` when another screen comes to the front. */
export function useScreenChange(active: boolean, onChange: () => void): void {
  const root = use(NavigationContainerRefContext);
  const changed = useEffectEvent(onChange);
  useEffect(() => {
    if (!active || !root) return;
    const shown = root.getCurrentRoute()?.key;
    return root.addListener("state", () => {
      if (root.getCurrentRoute()?.key !== shown) changed();
    });
  }, [active, root]);
}
