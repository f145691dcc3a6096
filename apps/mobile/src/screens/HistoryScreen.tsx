import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HistoryFilter } from "@/components/history/HistoryFilter";
import { HistoryList } from "@/components/history/HistoryList";
import {
  ListFailure,
  ListLoading,
  Page,
  PageScroll,
  StatusPanel,
  ToneTag,
  TopBar,
} from "@/components/ui";
import { useHistoryList } from "@/hooks/useHistoryList";
import { GUTTER, space } from "@/theme";

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const navigation = useNavigation();
  const [filter, setFilter] = useState("");
  const { state, rows, unsynced, refresh } = useHistoryList(filter);

  return (
    <Page topBar={<TopBar title={t("common:tabs.History")} />}>
      <View style={styles.header}>
        {state === "content" && <HistoryFilter value={filter} onChange={setFilter} />}
        {unsynced && (
          <View style={styles.tag}>
            <ToneTag tone="caution" icon={RefreshCw} label={t("common:sync.pending")} />
          </View>
        )}
      </View>
      {rows.length > 0 ? (
        <HistoryList rows={rows} onRefresh={refresh} />
      ) : (
        <PageScroll contentContainerStyle={state !== "loading" && styles.centered}>
          {state === "loading" && <ListLoading rowHeight={84} />}
          {state === "failed" && <ListFailure title={t("failed")} onRetry={() => void refresh()} />}
          {state === "empty" && (
            <StatusPanel
              icon={History}
              title={t("empty.title")}
              body={t("empty.body")}
              action={{
                label: t("empty.action"),
                onPress: () => navigation.navigate("Tabs", { screen: "Ask" }),
              }}
            />
          )}
          {state === "content" && (
            <StatusPanel
              icon={SearchX}
              title={t("noMatches.title")}
              body={t("noMatches.body")}
              action={{
                label: t("noMatches.action"),
                look: "tinted",
                onPress: () => setFilter(""),
              }}
            />
          )}
        </PageScroll>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: GUTTER, paddingVertical: space.xs },
  tag: { alignItems: "flex-start" },
  centered: { justifyContent: "center" },
});
