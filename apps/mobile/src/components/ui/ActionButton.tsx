import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { hero, radius, shadow, space, themedStyles, useColors } from "@/theme";
import { PressArea } from "./PressArea";
import { ThemedText } from "./ThemedText";

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  look?: "filled" | "tinted" | "danger" | "contrast" | "onHero";
  /** `large` is a screen's main action; `tight` stacks the icon over a small label. */
  size?: "large" | "regular" | "tight";
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_VARIANT = { large: "subhead", regular: "label", tight: "tag" } as const;

export function ActionButton({
  label,
  onPress,
  look = "filled",
  size = "regular",
  icon: Icon,
  trailingIcon: TrailingIcon,
  disabled = false,
  busy = false,
  style,
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = {
    filled: colors.onBrand,
    tinted: colors.brand,
    danger: colors.onBrand,
    contrast: colors.canvas,
    onHero: hero.buttonText,
  }[look];
  return (
    <PressArea
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[look], disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={18} color={color} />
      )}
      <ThemedText variant={LABEL_VARIANT[size]} style={[styles.label, { color }]}>
        {label}
      </ThemedText>
      {TrailingIcon && !busy && <TrailingIcon size={18} color={color} />}
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  large: { minHeight: 52 },
  regular: { minHeight: 48 },
  tight: { minHeight: 48, flexDirection: "column", gap: 2 },
  filled: { backgroundColor: colors.brand, boxShadow: shadow.button },
  tinted: { backgroundColor: colors.brandTint },
  danger: { backgroundColor: colors.bad },
  contrast: { backgroundColor: colors.text },
  onHero: { backgroundColor: hero.text, boxShadow: shadow.floating },
  disabled: { opacity: 0.55, boxShadow: [] },
  label: { flexShrink: 1, textAlign: "center" },
}));
