import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, SCRIM, themedStyles } from "@/theme";

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.scrim]}
      accessibilityLabel={t("actions.dismiss")}
      accessibilityHint={t("actions.close")}
    />
  );
}

// The library's own background and handle announce themselves in English.
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: SCRIM },
  background: {
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 44,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.round,
    backgroundColor: colors.fieldEdge,
  },
}));
