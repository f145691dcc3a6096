import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { es } from "date-fns/locale/es";
import { memo, useCallback, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GroupLabel, ListCell } from "@/components/ui";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { useRemovals } from "@/hooks/useRemovals";
import type { HistoryRow } from "@/lib/history-rows";
import { GUTTER } from "@/theme";
import { HistoryCard } from "./HistoryCard";

// Left on, it would keep a new question hidden above the top of the list.
const NO_ANCHORING = { disabled: true };

interface Props {
  rows: HistoryRow[];
  onRefresh: () => Promise<void>;
}

export const HistoryList = memo(function HistoryList({ rows, onRefresh }: Props): ReactElement {
  const { t } = useTranslation("history");
  const navigation = useNavigation();
  const { deleteQuery } = useRemovals();
  const paddingBottom = useBottomClearance();
  const [refreshing, setRefreshing] = useState(false);
  const list = useRef<FlashListRef<HistoryRow>>(null);
  useScrollToTop(list);

  const open = useCallback((id: string) => navigation.navigate("Answer", { id }), [navigation]);

  function renderRow({ item }: { item: HistoryRow }): ReactElement {
    const { name, start } = item.period;
    if (item.kind === "entry") {
      return (
        <HistoryCard
          entry={item.entry}
          period={name}
          first={item.first}
          last={item.last}
          onOpen={open}
          onDelete={deleteQuery}
        />
      );
    }
    return (
      <GroupLabel
        label={
          name === "month" ? format(start, "MMMM 'de' y", { locale: es }) : t(`periods.${name}`)
        }
      />
    );
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      CellRendererComponent={ListCell}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().then(() => setRefreshing(false));
      }}
    />
  );
});
