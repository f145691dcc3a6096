import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";

/** Scrolls just enough to show the foot of a row that has unfolded. */
export function useRevealRow<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  id: string | null,
  index: number,
): void {
  const still = useReducedMotion();
  const reveal = useEffectEvent(() => {
    const rows = list.current;
    const row = index < 0 ? undefined : rows?.getLayout(index);
    if (!rows || !row) return;
    const offset = rows.getFirstItemOffset() + row.y + row.height - rows.getWindowSize().height;
    if (offset > rows.getAbsoluteLastScrollOffset())
      rows.scrollToOffset({ offset, animated: !still });
  });
  useEffect(() => {
    // The scroll view must first grow by what unfolded.
    const frame = requestAnimationFrame(() => reveal());
    return () => cancelAnimationFrame(frame);
  }, [id]);
}
