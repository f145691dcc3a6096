import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { LoadingShape } from "@/components/ui";
import { COLUMN_WIDTH, GUTTER, space } from "@/theme";

const CARD_WIDTH = 316;
const CARD_HEIGHT = 141;
const GAP = space.sm;

function useWidths(): { column: number; card: number } {
  const column = Math.min(COLUMN_WIDTH, useWindowDimensions().width);
  return { column, card: Math.min(CARD_WIDTH, column - 3 * GUTTER) };
}

interface Props {
  /** Each new target brings its card into sight. Cards count from 1. */
  target: { number: number } | null;
  onPosition: (number: number) => void;
  children: (cardWidth: number) => ReactNode;
}

/** A sideways row that stops on each card, with the next one peeking in. */
export function SnapRow({ target, onPosition, children }: Props): ReactElement {
  const row = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const { column, card } = useWidths();
  const step = card + GAP;
  const roomForLastStop = { paddingRight: column - card - GUTTER };

  useEffect(() => {
    if (target) row.current?.scrollTo({ x: (target.number - 1) * step, animated });
  }, [target, step, animated]);

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={step}
      decelerationRate="fast"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onPosition(1 + Math.round(nativeEvent.contentOffset.x / step))}
      style={styles.bleed}
      contentContainerStyle={[styles.row, roomForLastStop, target && styles.uneven]}
    >
      {children(card)}
    </ScrollView>
  );
}

export function SnapRowLoading(): ReactElement {
  const { card } = useWidths();
  return (
    <View style={[styles.bleed, styles.row, styles.clipped]}>
      <LoadingShape width={card} height={CARD_HEIGHT} />
      <LoadingShape width={card} height={CARD_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -GUTTER },
  row: { flexDirection: "row", gap: GAP, paddingLeft: GUTTER, paddingVertical: 2 },
  uneven: { alignItems: "flex-start" },
  clipped: { overflow: "hidden" },
});
