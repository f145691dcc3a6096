import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type RefObject } from "react";
import { clamp, useSharedValue, type SharedValue } from "react-native-reanimated";
import { edgePull, landingIndex, scrollSpeed, type Drag } from "@/lib/drag-geometry";
import { playHaptic } from "@/lib/haptics";

/** Finger positions are on the screen, since the list recycles the handle under a long drag. */
export interface DragControls {
  /** Comes first: a quick finger is well past the handle by the time the row lifts. */
  touch: (fingerY: number) => void;
  lift: (id: string, index: number) => void;
  follow: (fingerY: number) => void;
  drop: (completed: boolean) => void;
}

interface Reordering {
  drag: Drag | null;
  /** Where the lifted row floats, from the top of the list's frame. */
  liftedTop: SharedValue<number>;
  controls: DragControls;
}

interface Grip extends Drag {
  startTop: number;
  startFingerY: number;
  travelled: number;
}

export function useDragToReorder<Item>(
  list: RefObject<FlashListRef<Item> | null>,
  onMove: (id: string, toIndex: number) => Promise<void>,
): Reordering {
  const [drag, setDrag] = useState<Drag | null>(null);
  const liftedTop = useSharedValue(0);
  const grip = useRef<Grip | null>(null);
  const touchedAt = useRef(0);
  useEffect(() => () => void (grip.current = null), []);

  const controls = useMemo((): DragControls => {
    function scrolledPast(rows: FlashListRef<Item>): number {
      return rows.getAbsoluteLastScrollOffset() - rows.getFirstItemOffset();
    }

    function place(held: Grip, rows: FlashListRef<Item>): void {
      const { id, from, height } = held;
      const lowest = rows.getWindowSize().height - height / 2;
      const top = clamp(held.startTop + held.travelled, -height / 2, lowest);
      liftedTop.set(top);
      const to = landingIndex({ y: top + scrolledPast(rows), height }, from, rows.getLayout);
      if (to === held.to) return;
      held.to = to;
      playHaptic("selection");
      setDrag({ id, from, to, height });
    }

    function scrollAtEdges(held: Grip, lastFrame?: number, pulledForMs = 0): void {
      requestAnimationFrame((now) => {
        const rows = list.current;
        if (grip.current !== held || !rows) return;
        const elapsed = now - (lastFrame ?? now);
        const middle = held.startTop + held.travelled + held.height / 2;
        const pull = edgePull(middle, rows.getWindowSize().height);
        // A row picked up at an edge scrolls only once it is moved towards that edge.
        const pulling = pull * held.travelled > 0;
        if (pulling) {
          const step = scrollSpeed(pull, pulledForMs) * elapsed;
          const offset = Math.max(0, rows.getAbsoluteLastScrollOffset() + step);
          rows.scrollToOffset({ offset, animated: false });
        }
        place(held, rows);
        scrollAtEdges(held, now, pulling ? pulledForMs + elapsed : 0);
      });
    }

    return {
      touch(fingerY) {
        touchedAt.current = fingerY;
      },
      lift(id, from) {
        const row = list.current?.getLayout(from);
        if (grip.current || !list.current || !row) return;
        const lifted = { id, from, to: from, height: row.height };
        const startTop = row.y - scrolledPast(list.current);
        grip.current = { ...lifted, startTop, startFingerY: touchedAt.current, travelled: 0 };
        liftedTop.set(startTop);
        playHaptic("light");
        setDrag(lifted);
        scrollAtEdges(grip.current);
      },
      follow(fingerY) {
        if (!grip.current || !list.current) return;
        grip.current.travelled = fingerY - grip.current.startFingerY;
        place(grip.current, list.current);
      },
      drop(completed) {
        const held = grip.current;
        grip.current = null;
        if (!held || !completed || held.to === held.from) return setDrag(null);
        // The gap stays open until the list shows the new order.
        void onMove(held.id, held.to).then(() => setDrag(grip.current && { ...grip.current }));
      },
    };
  }, [list, liftedTop, onMove]);

  return { drag, liftedTop, controls };
}
