import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space, useColors, type Tone } from "@/theme";
import { GlyphBox } from "./GlyphBox";
import { PressArea, type PressAreaProps } from "./PressArea";
import { ThemedText } from "./ThemedText";

interface Props extends Omit<PressAreaProps, "children" | "style"> {
  icon: LucideIcon;
  label: string;
  detail?: string;
  tone?: Tone;
  /** `row` sets a user's own words in the reading face. */
  variant?: "label" | "row";
  trailing?: ReactNode;
  chevron?: boolean;
}

export function OptionRow({
  icon,
  label,
  detail,
  tone,
  variant = "label",
  trailing,
  chevron = true,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <PressArea {...rest} style={[styles.row, rest.disabled && styles.disabled]}>
      <GlyphBox icon={icon} tone={tone} />
      <View style={styles.words}>
        <ThemedText
          variant={variant}
          ink={tone === "bad" ? "bad" : "text"}
          numberOfLines={variant === "row" ? Math.round(2 * fontScale) : undefined}
        >
          {label}
        </ThemedText>
        {detail ? (
          <ThemedText variant="small" ink="neutral">
            {detail}
          </ThemedText>
        ) : null}
      </View>
      {trailing}
      {chevron && <ChevronRight size={18} color={colors.faint} />}
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  disabled: { opacity: 0.55 },
});
