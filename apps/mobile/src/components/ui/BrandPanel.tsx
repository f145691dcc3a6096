import { LinearGradient } from "expo-linear-gradient";
import { useId, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { hero, radius, shadow, space } from "@/theme";

const GLOWS = [
  { name: "top", cx: "100%", cy: "0%", color: hero.glowTop, opacity: 0.26 },
  { name: "bottom", cx: "0%", cy: "100%", color: hero.glowBottom, opacity: 0.3 },
];

export function BrandPanel({ children, style, ...rest }: ViewProps): ReactElement {
  const id = useId().replace(/\W/g, "");
  return (
    <View {...rest} style={[styles.panel, style]}>
      <LinearGradient
        aria-hidden
        colors={hero.gradient}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.backdrop}
      >
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            {GLOWS.map(({ name, cx, cy, color, opacity }) => (
              <RadialGradient key={name} id={id + name} cx={cx} cy={cy} r="70%">
                <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </RadialGradient>
            ))}
          </Defs>
          {GLOWS.map(({ name }) => (
            <Rect key={name} width={100} height={100} fill={`url(#${id + name})`} />
          ))}
        </Svg>
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.xl,
    borderRadius: radius.hero,
    overflow: "hidden",
    backgroundColor: hero.gradient[1],
    boxShadow: shadow.hero,
  },
  backdrop: { position: "absolute", inset: 0, pointerEvents: "none" },
});
