import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { hero, radius, space } from "@/theme";

interface Props extends ViewProps {
  /** A field needs a stronger edge to be seen as one. */
  field?: boolean;
}

export function GlassInset({ field, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[styles.glass, field && styles.field, style]} />;
}

const styles = StyleSheet.create({
  glass: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: hero.glassEdge,
    backgroundColor: hero.glassFill,
  },
  field: { borderColor: hero.fieldEdge },
});
