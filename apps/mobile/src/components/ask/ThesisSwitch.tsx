import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion, type CSSTransitionProperties } from "react-native-reanimated";
import { PressArea, ThemedText } from "@/components/ui";
import { hero, radius, space } from "@/theme";

const SLIDE: CSSTransitionProperties = { transitionProperty: "transform", transitionDuration: 160 };

interface Props {
  on: boolean;
  onChange: (on: boolean) => void;
}

export function ThesisSwitch({ on, onChange }: Props): ReactElement {
  const { t } = useTranslation("ask");
  const still = useReducedMotion();
  return (
    <PressArea
      role="switch"
      aria-checked={on}
      haptic="selection"
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <Animated.View style={[styles.thumb, !still && SLIDE, on && styles.thumbOn]} />
      </View>
      <ThemedText variant="label" ink="onHero">
        {t("thesisMode")}
      </ThemedText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 100, flexDirection: "row", alignItems: "center", gap: space.sm },
  track: {
    width: 48,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: hero.fieldEdge,
    backgroundColor: hero.glassFill,
  },
  trackOn: { borderColor: hero.switchOn, backgroundColor: hero.switchOn },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: hero.text,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: hero.switchThumb, transform: [{ translateX: 20 }] },
});
