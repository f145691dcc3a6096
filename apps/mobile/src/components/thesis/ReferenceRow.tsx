import type { CitationStyle } from "@sustento/shared";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useReducedMotion, type CSSTransitionProperties } from "react-native-reanimated";
import { PressArea } from "@/components/ui";
import type { DragControls } from "@/hooks/useDragToReorder";
import { stepAside, type Drag } from "@/lib/drag-geometry";
import { radius, themedStyles } from "@/theme";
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
  const styles = useStyles();
  const still = useReducedMotion();
  const step = drag ? stepAside(index, drag) : 0;
  const position = index + step;
  const movable = citationStyle === "vancouver" && count > 1;
  // On the drop the list itself moves the row, so there must be nothing left to slide.
  const slide: CSSTransitionProperties = {
    transitionProperty: "transform",
    transitionDuration: drag && !still ? SLIDE_MS : 0,
  };
  return (
    <Animated.View
      style={[
        styles.row,
        position === 0 && styles.first,
        position === count - 1 && styles.last,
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

const useStyles = themedStyles((colors) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  lifted: { opacity: 0 },
  body: { flexDirection: "row", alignItems: "center" },
  line: { flex: 1 },
  wholeLine: { paddingRight: 14 },
}));
