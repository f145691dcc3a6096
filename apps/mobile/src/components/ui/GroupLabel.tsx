import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { LinkButton } from "./LinkButton";
import { ThemedText } from "./ThemedText";

interface Props {
  label: string;
  link?: { label: string; onPress: () => void };
}

/** Its height is the gap between two cards, so it needs no margin of its own. */
export function GroupLabel({ label, link }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <ThemedText role="heading" aria-level={2} variant="overline" ink="faint" style={styles.label}>
        {label}
      </ThemedText>
      {link && <LinkButton {...link} style={styles.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: 40 },
  label: { flex: 1, paddingLeft: space.xs, paddingTop: space.sm },
  link: { paddingTop: space.sm },
});
