import { searchSummary } from "@sustento/shared";
import FileText from "lucide-react-native/icons/file-text";
import Scissors from "lucide-react-native/icons/scissors";
import Search from "lucide-react-native/icons/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GroupLabel, ThemedText } from "@/components/ui";
import { filterLabels, type ShownAnswer } from "@/lib/answer/evidence";
import { space, useColors } from "@/theme";

/** What was searched for and what was left out, so that the reader can weigh the answer. */
export function SearchNotes({ answer }: { answer: ShownAnswer }): ReactElement | null {
  const { t } = useTranslation(["evidence", "answer", "ask"]);
  const colors = useColors();
  const terms = searchSummary(answer.searchTerms);
  const filters = filterLabels(answer.filters).join(", ");
  const count = answer.status === "failed" ? 0 : answer.droppedSentences;
  const answered = answer.status === "answered";
  const notes = [
    { shown: terms !== "", Icon: Search, text: t("searched", { terms }) },
    { shown: filters !== "", Icon: SlidersHorizontal, text: t("ask:filters.active", { filters }) },
    { shown: count > 0, Icon: Scissors, text: t("dropped", { count }) },
    { shown: answered, Icon: FileText, text: t("scope") },
    { shown: answered, Icon: Sparkles, text: t("answer:notes.machineWritten") },
  ].filter((note) => note.shown);
  if (notes.length === 0) return null;

  return (
    <>
      <GroupLabel label={t("answer:notes.title")} />
      {notes.map(({ Icon, text }) => (
        <View key={text} style={styles.note}>
          <Icon size={16} color={colors.faint} />
          <ThemedText variant="small" ink="neutral" style={styles.text}>
            {text}
          </ThemedText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.xs,
    marginBottom: space.sm,
  },
  text: { flex: 1 },
});
