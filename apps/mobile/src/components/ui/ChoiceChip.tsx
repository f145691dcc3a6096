import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { space, themedStyles, TOUCH_TARGET, useColors } from "@/theme";
import { PressArea } from "./PressArea";
import { ThemedText } from "./ThemedText";

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: "checkbox" | "radio";
}

export function ChoiceChip({ label, chosen, onPress, role = "checkbox" }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <PressArea
      role={role}
      aria-checked={chosen}
      haptic="selection"
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {chosen && (
        <View>
          <Check size={16} color={colors.brand} />
        </View>
      )}
      <ThemedText
        variant="bodyMedium"
        ink={chosen ? "brand" : "text"}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  label: { flexShrink: 1 },
}));
