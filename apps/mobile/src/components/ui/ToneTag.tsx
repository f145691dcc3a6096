import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { hero, radius, space, useToneColors, type Tone } from "@/theme";
import { ThemedText } from "./ThemedText";

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  onHero?: boolean;
  /** For a tag in a bar that must stay one line high. */
  maxFontSizeMultiplier?: number;
}

export function ToneTag({
  label,
  tone = "brand",
  icon: Icon,
  trailingIcon: TrailingIcon,
  onHero,
  maxFontSizeMultiplier,
}: Props): ReactElement {
  const { ink, tint } = useToneColors(tone);
  const color = onHero ? hero.text : ink;
  return (
    <View style={[styles.tag, onHero ? styles.glass : { backgroundColor: tint }]}>
      {Icon && <Icon size={13} color={color} />}
      <ThemedText
        variant="tag"
        ink={onHero ? "onHero" : tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {TrailingIcon && <TrailingIcon size={13} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 24,
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  glass: { backgroundColor: hero.glassFill, borderColor: hero.glassEdge, borderWidth: 1 },
  label: { flexShrink: 1 },
});
