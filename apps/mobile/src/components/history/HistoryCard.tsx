import type { QueryStatus } from "@sustento/shared";
import { format } from "date-fns/format";
import { es } from "date-fns/locale/es";
import type { LucideIcon } from "lucide-react-native";
import Hourglass from "lucide-react-native/icons/hourglass";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GlyphBox, ThemedText } from "@/components/ui";
import type { Period } from "@/lib/history-rows";
import type { HistoryEntry } from "@/services/history/history-index";
import { space, useCardRowStyle, type Tone } from "@/theme";
import { SwipeToDelete } from "./SwipeToDelete";

const LOOKS: Record<QueryStatus, { icon: LucideIcon; tone: Tone }> = {
  searching: { icon: Hourglass, tone: "neutral" },
  drafting: { icon: Hourglass, tone: "neutral" },
  answered: { icon: MessageSquareText, tone: "brand" },
  no_sources: { icon: SearchX, tone: "caution" },
  failed: { icon: RotateCw, tone: "bad" },
};

const TIME_PATTERNS = { today: "H:mm", yesterday: "H:mm", week: "EEE'.'", month: "d MMM'.'" };

interface Props {
  entry: HistoryEntry;
  period: Period["name"];
  /** The first and last of a period round its card's corners. */
  first: boolean;
  last: boolean;
  onOpen: (id: string) => void;
  onDelete: (entry: HistoryEntry) => Promise<void>;
}

export const HistoryCard = memo(function HistoryCard({
  entry,
  period,
  first,
  last,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation("history");
  const edges = useCardRowStyle(first, last);
  const { status, sourceCount } = entry;
  const facts = [
    sourceCount > 0 && t("sources", { count: sourceCount }),
    (status === "failed" || status === "no_sources") && t("notCharged"),
  ].filter(Boolean);

  return (
    <View style={[edges, styles.clipped]}>
      <SwipeToDelete id={entry.id} onOpen={() => onOpen(entry.id)} onDelete={() => onDelete(entry)}>
        <View style={styles.row}>
          <GlyphBox {...LOOKS[status]} />
          <View style={styles.words}>
            <ThemedText variant="rowStrong" numberOfLines={2}>
              {entry.question}
            </ThemedText>
            <View style={styles.facts}>
              <ThemedText variant="small" ink="neutral" style={styles.words}>
                <ThemedText variant="smallStrong" ink={LOOKS[status].tone}>
                  {t(`status.${status}`)}
                </ThemedText>
                {facts.map((fact) => `  ·  ${fact}`).join("")}
              </ThemedText>
              <ThemedText variant="small" ink="faint">
                {format(entry.createdAt, TIME_PATTERNS[period], { locale: es })}
              </ThemedText>
            </View>
          </View>
        </View>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  clipped: { overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  facts: { flexDirection: "row", gap: space.sm, marginTop: space.xs },
});
