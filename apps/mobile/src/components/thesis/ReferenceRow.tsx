import type { CitationStyle } from "@sustento/shared";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion, type CSSTransitionProperties } from "react-native-reanimated";
import { PressArea } from "@/components/ui";
import type { DragControls } from "@/hooks/useDragToReorder";
import { stepAside, type Drag } from "@/lib/drag-geometry";
import { useCardRowStyle } from "@/theme";
import { DragHandle } from "./DragHandle";
import { ReferenceLine, type ListedReference } from "./ReferenceLine";

const SLIDE_MS = 140;

interface Props {
  entry: ListedReference;
  citationStyle: CitationStyle;
  index: number;
  count: number;
  drag: Drag | null;
  dragControls: DragControls;
  onPress: () => void;
  /** Shown under the reference that was tapped. */
  actions: ReactNode;
}

export function ReferenceRow({
  entry,
  citationStyle,
  index,
  count,
  drag,
  dragControls,
  onPress,
  actions,
}: Props): ReactElement {
  const { t } = useTranslation("thesis");
  const still = useReducedMotion();
  const step = drag ? stepAside(index, drag) : 0;
  const position = index + step;
  const card = useCardRowStyle(position === 0, position === count - 1);
  const movable = citationStyle === "vancouver" && count > 1;
  // On the drop the list itself moves the row, so there must be nothing left to slide.
  const slide: CSSTransitionProperties = {
    transitionProperty: "transform",
    transitionDuration: drag && !still ? SLIDE_MS : 0,
  };
  return (
    <Animated.View
      style={[
        card,
        drag?.from === index && styles.lifted,
        slide,
        { transform: [{ translateY: step * (drag?.height ?? 0) }] },
      ]}
    >
      <View style={styles.body}>
        <PressArea
          aria-expanded={!!actions}
          accessibilityHint={t("reference.hint")}
          haptic="selection"
          testID="reference"
          onPress={onPress}
          style={[styles.line, !movable && styles.wholeLine]}
        >
          <ReferenceLine
            entry={entry}
            citationStyle={citationStyle}
            position={position}
            marked={!!actions}
          />
        </PressArea>
        {movable && <DragHandle id={entry.record.id} index={index} controls={dragControls} />}
      </View>
      {actions}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0 },
  body: { flexDirection: "row", alignItems: "center" },
  line: { flex: 1 },
  wholeLine: { paddingRight: 14 },
});
