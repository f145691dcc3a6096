import { useLayoutEffect, useRef, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/**
 * The cell for every FlashList. A browser reports a row's size a moment late, and FlashList throws
 * if the list has shrunk in between, so a late report goes only to a row that is still there.
 */
export function ListCell({ onLayout, ...rest }: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => report.current?.(event)} />;
}
