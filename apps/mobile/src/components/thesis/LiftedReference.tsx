import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { GUTTER, radius, shadow, themedStyles } from "@/theme";
import { Grip } from "./DragHandle";

interface Props {
  top: SharedValue<number>;
  children: ReactNode;
}

/** The dragged row, floating over the list, which is free to recycle the original. */
export function LiftedReference({ top, children }: Props): ReactElement {
  const styles = useStyles();
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));
  return (
    <Animated.View aria-hidden testID="lifted-reference" style={[styles.card, following]}>
      <View style={styles.line}>{children}</View>
      <Grip />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    position: "absolute",
    top: 0,
    left: GUTTER,
    right: GUTTER,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
    pointerEvents: "none",
  },
  line: { flex: 1 },
}));
