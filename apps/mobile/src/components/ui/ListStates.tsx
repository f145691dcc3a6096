import CloudOff from "lucide-react-native/icons/cloud-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { LoadingShape } from "./LoadingShape";
import { StatusPanel } from "./StatusPanel";

export function ListLoading({ rowHeight }: { rowHeight: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.rows}>
      {[1, 2, 3].map((row) => (
        <LoadingShape key={row} height={rowHeight} />
      ))}
    </View>
  );
}

export function ListFailure({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPanel
      tone="bad"
      icon={CloudOff}
      title={title}
      body={t("errors.checkConnection")}
      action={{ label: t("actions.retry"), icon: RotateCw, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: space.md } });
