import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { PressArea } from "@/components/ui";
import { radius, space, themedStyles, useColors } from "@/theme";

interface Props {
  role: "checkbox" | "radio";
  ticked: boolean;
  /** There is nothing left to choose. */
  settled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function TickRow({ role, ticked, settled, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <PressArea
      role={role}
      aria-checked={ticked}
      disabled={settled}
      haptic="selection"
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.mark, styles[role], ticked && styles.ticked, settled && styles.settled]}>
        {(ticked || settled) && (
          <Check size={14} strokeWidth={3} color={settled ? colors.good : colors.onBrand} />
        )}
      </View>
      <View style={styles.words}>{children}</View>
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", gap: space.md, paddingHorizontal: 14, paddingVertical: space.md },
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.fieldEdge,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radius.round },
  ticked: { borderColor: colors.brand, backgroundColor: colors.brand },
  settled: { borderColor: colors.goodTint, backgroundColor: colors.goodTint },
  words: { flex: 1, justifyContent: "center", gap: space.xs },
}));
