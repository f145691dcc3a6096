import type { LucideIcon } from "lucide-react-native";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space, useToneColors, type Tone } from "@/theme";
import { ThemedText } from "./ThemedText";

interface Props extends ViewProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Notice({
  text,
  tone = "brand",
  icon: Icon = Info,
  style,
  ...rest
}: Props): ReactElement {
  const { ink, tint } = useToneColors(tone);
  return (
    <View {...rest} style={[styles.notice, { backgroundColor: tint }, style]}>
      <Icon size={18} color={ink} />
      <ThemedText variant="small" ink={tone} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: space.sm, padding: space.md, borderRadius: radius.tile },
  text: { flex: 1 },
});
