import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/theme";

/** Keeps a short form at a phone's width on a tablet. */
export function FormColumn({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: 440, alignSelf: "center", gap: space.md },
});
