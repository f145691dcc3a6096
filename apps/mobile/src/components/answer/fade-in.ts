import type { CSSAnimationProperties } from "react-native-reanimated";

export const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 220,
};
