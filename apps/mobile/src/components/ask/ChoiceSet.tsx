import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemedText } from "@/components/ui";
import { space } from "@/theme";

interface Props {
  label: string;
  role?: "group" | "radiogroup";
  children: ReactNode;
}

export function ChoiceSet({ label, role = "group", children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      <ThemedText role="heading" aria-level={3} variant="overline" ink="faint">
        {label}
      </ThemedText>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
