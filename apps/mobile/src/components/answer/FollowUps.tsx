import type { Query } from "@sustento/shared";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { OptionRow, Surface } from "@/components/ui";
import { useOpenAnswer } from "@/hooks/useOpenAnswer";
import { useRelatedQueries } from "@/hooks/useRelatedQueries";
import { space } from "@/theme";

interface Props {
  query: Query;
  onAsk: () => void;
}

/** Links to the question before this one and to those after it, and the way to ask another. */
export function FollowUps({ query, onAsk }: Props): ReactElement | null {
  const { t } = useTranslation("answer", { keyPrefix: "followUp" });
  const openAnswer = useOpenAnswer();
  const { earlier, later } = useRelatedQueries(query);
  const related = earlier ? [earlier, ...later] : later;
  const answered = query.status === "answered";
  if (!answered && related.length === 0) return null;

  return (
    <Surface rows style={styles.card}>
      {related.map((entry) => (
        <OptionRow
          key={entry.id}
          variant="row"
          tone="neutral"
          icon={entry === earlier ? CornerUpLeft : CornerDownRight}
          label={entry.question}
          detail={t(entry === earlier ? "earlier" : "later")}
          onPress={() => openAnswer(entry.id)}
        />
      ))}
      {answered && <OptionRow icon={MessageSquarePlus} label={t("open")} onPress={onAsk} />}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { marginTop: space.md } });
