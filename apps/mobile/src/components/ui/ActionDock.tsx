import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { GUTTER, space } from "@/theme";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { Dock } from "./Dock";

const LETTER_WIDTH = 7.5;
const ICON_AND_PADDING = 52;

/** The first action is the main one. Icons move above their labels when the row would not fit. */
export function ActionDock({ actions }: { actions: ActionButtonProps[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const needed = actions.reduce(
    (sum, { label }) => sum + label.length * LETTER_WIDTH * fontScale + ICON_AND_PADDING,
    3 * GUTTER,
  );
  return (
    <Dock style={styles.dock}>
      {actions.map((action, index) => (
        <ActionButton
          key={action.label}
          look={index === 0 ? "filled" : "tinted"}
          size={needed > width && actions.length > 1 ? "tight" : "regular"}
          {...action}
          style={styles.action}
        />
      ))}
    </Dock>
  );
}

const styles = StyleSheet.create({
  dock: { gap: 6, padding: 7 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
