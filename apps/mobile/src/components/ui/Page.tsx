import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnline } from "@/hooks/useOnline";
import { COLUMN_WIDTH, GUTTER, space, themedStyles } from "@/theme";
import { Notice } from "./Notice";

interface Props {
  topBar: ReactNode;
  children: ReactNode;
}

/** A screen's frame: clear of the status bar and the keyboard, one column wide, honest when offline. */
export function Page({ topBar, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const online = useOnline();
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.canvas, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View role="main" style={styles.column}>
        {topBar}
        {!online && (
          <Notice
            role="status"
            tone="caution"
            icon={WifiOff}
            text={t("offline")}
            style={styles.strip}
          />
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  strip: { marginHorizontal: GUTTER, marginBottom: space.sm, paddingVertical: space.sm },
}));
