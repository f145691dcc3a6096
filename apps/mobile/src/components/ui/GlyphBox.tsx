import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { hero, useToneColors, type Tone } from "@/theme";

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  onHero?: boolean;
}

export function GlyphBox({ icon: Icon, tone = "brand", size = 40, onHero }: Props): ReactElement {
  const { ink, tint } = useToneColors(tone);
  const shape = { width: size, height: size, borderRadius: size * 0.35, backgroundColor: tint };
  return (
    <View aria-hidden style={[styles.box, shape, onHero && styles.glass]}>
      <Icon size={size / 2} color={onHero ? hero.text : ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
  glass: { backgroundColor: hero.glassFill, borderColor: hero.glassEdge, borderWidth: 1 },
});
