import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion, type CSSTransitionProperties } from "react-native-reanimated";
import { playHaptic, type Haptic } from "@/lib/haptics";
import { TOUCH_TARGET } from "@/theme";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const EASE: CSSTransitionProperties = { transitionProperty: "transform", transitionDuration: 120 };

export interface PressAreaProps extends Omit<
  PressableProps,
  "style" | "children" | "onPressIn" | "onPressOut"
> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  haptic?: Haptic;
  ref?: Ref<View>;
}

/** Whatever can be tapped: a thumb's size, a role, and feedback. */
export function PressArea({
  style,
  haptic = "light",
  role = "button",
  onPress,
  ...rest
}: PressAreaProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();
  return (
    <AnimatedPressable
      {...rest}
      role={role}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={(event) => {
        playHaptic(haptic);
        onPress?.(event);
      }}
      style={[
        styles.target,
        EASE,
        style,
        pressed && styles.pressed,
        pressed && !still && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: 0.97 }] },
});
