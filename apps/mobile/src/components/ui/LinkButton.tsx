import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { space, useToneColors, type Tone } from "@/theme";
import { PressArea, type PressAreaProps } from "./PressArea";
import { ThemedText } from "./ThemedText";

interface Props extends Omit<PressAreaProps, "children"> {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  variant?: "smallStrong" | "label";
}

export function LinkButton({
  label,
  icon: Icon,
  tone = "brand",
  variant = "smallStrong",
  style,
  ...rest
}: Props): ReactElement {
  const shown = rest.disabled ? "neutral" : tone;
  const { ink } = useToneColors(shown);
  return (
    <PressArea aria-label={label} {...rest} style={[styles.link, style]}>
      {Icon && <Icon size={16} color={ink} />}
      <ThemedText variant={variant} ink={shown} style={styles.label}>
        {label}
      </ThemedText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.xs,
  },
  label: { flexShrink: 1 },
});
