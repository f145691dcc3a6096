import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { radius, space, themedStyles, useColors } from "@/theme";
import { PressArea } from "./PressArea";
import { ThemedText } from "./ThemedText";

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <PressArea
            key={option.label}
            role="radio"
            aria-checked={chosen}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {chosen && <Check size={16} color={colors.brand} />}
            <ThemedText
              variant="label"
              ink={chosen ? "brand" : "neutral"}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </ThemedText>
          </PressArea>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.field - 3,
  },
  chosen: { backgroundColor: colors.brandTint },
}));
