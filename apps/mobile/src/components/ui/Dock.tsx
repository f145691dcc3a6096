import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { useDockLift } from "@/hooks/useBottomClearance";
import { DOCK_HEIGHT, GUTTER, shadow, themedStyles } from "@/theme";

/** The floating capsule behind both the tabs and a pushed screen's actions. */
export function Dock({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  const marginBottom = useDockLift();
  return <View {...rest} style={[styles.dock, { marginBottom }, style]} />;
}

const useStyles = themedStyles((colors) => ({
  dock: {
    flexDirection: "row",
    minHeight: DOCK_HEIGHT,
    marginHorizontal: GUTTER,
    borderRadius: DOCK_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
}));
