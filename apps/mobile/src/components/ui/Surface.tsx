import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { radius, shadow, space, themedStyles } from "@/theme";

interface Props extends ViewProps {
  /** The children are rows: they run edge to edge, with a line between them. */
  rows?: boolean;
}

export function Surface({ rows, style, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, rows ? styles.flush : styles.padded, style]}>
      {rows
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <View style={styles.line} />}
                {row}
              </Fragment>
            ))
        : children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  padded: { padding: space.lg },
  flush: { overflow: "hidden" },
  line: { height: 1, backgroundColor: colors.divider },
}));
