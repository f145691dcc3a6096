import type { StyleProp, ViewStyle } from "react-native";
import { radius } from "./metrics";
import { themedStyles } from "./scheme";

const useStyles = themedStyles((colors) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));

/** A long list has no view around its rows, so each draws its own part of the card. */
export function useCardRowStyle(first: boolean, last: boolean): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.row, first && styles.first, last && styles.last];
}
