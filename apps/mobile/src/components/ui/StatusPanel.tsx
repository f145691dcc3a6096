import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useToneColors, type Tone } from "@/theme";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { ThemedText } from "./ThemedText";

interface Props {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: Tone;
  action?: ActionButtonProps;
  children?: ReactNode;
}

export function StatusPanel({
  icon: Icon,
  title,
  body,
  tone = "brand",
  action,
  children,
}: Props): ReactElement {
  const { ink, tint } = useToneColors(tone);
  return (
    <View style={styles.panel}>
      <View aria-hidden style={[styles.circle, { backgroundColor: tint }]}>
        <Icon size={40} color={ink} strokeWidth={1.75} />
      </View>
      <ThemedText role="heading" aria-level={2} variant="heading" style={styles.centered}>
        {title}
      </ThemedText>
      {body ? (
        <ThemedText ink="neutral" style={styles.centered}>
          {body}
        </ThemedText>
      ) : null}
      {children}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  circle: {
    width: 88,
    height: 88,
    marginBottom: space.sm,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  centered: { textAlign: "center", maxWidth: 420 },
  action: { marginTop: space.md },
});
