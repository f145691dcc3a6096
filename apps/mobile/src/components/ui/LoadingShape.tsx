import type { ReactElement } from "react";
import type { DimensionValue } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { radius, useColors } from "@/theme";

const PULSE: CSSAnimationProperties = {
  animationName: { "50%": { opacity: 0.45 } },
  animationDuration: 1500,
  animationIterationCount: "infinite",
};

interface Props {
  height: number;
  width?: DimensionValue;
}

export function LoadingShape({ height, width = "100%" }: Props): ReactElement {
  const { divider } = useColors();
  const still = useReducedMotion();
  const shape = {
    height,
    width,
    borderRadius: Math.min(height / 2, radius.card),
    backgroundColor: divider,
  };
  return <Animated.View aria-hidden style={[shape, !still && PULSE]} />;
}
