import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { radius, space, themedStyles, useColors } from "@/theme";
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
      {chosen && <Check size={16} color={colors.brand} />}
      <ThemedText variant="bodyMedium" ink={chosen ? "brand" : "text"} style={styles.label}>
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
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  label: { flexShrink: 1 },
}));
