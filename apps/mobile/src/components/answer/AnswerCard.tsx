import { citesRetracted, isRunning } from "@sustento/shared";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { LoadingShape, Notice, Surface, ThemedText } from "@/components/ui";
import type { OpenCitation } from "@/hooks/useCitationJump";
import type { ShownAnswer } from "@/lib/answer/evidence";
import { space, useColors } from "@/theme";
import { Claim } from "./Claim";

interface Props {
  answer: ShownAnswer;
  citation: OpenCitation | null;
  onCite: (citation: OpenCitation, claim: View | null) => void;
}

export function AnswerCard({ answer, citation, onCite }: Props): ReactElement | null {
  const { t } = useTranslation(["answer", "evidence"]);
  const colors = useColors();
  const { status, sentences, sources } = answer;
  if (status === "no_sources" || status === "failed") return null;

  if (sources.length === 0) {
    return (
      <Surface style={styles.searching}>
        <ActivityIndicator aria-hidden color={colors.brand} />
        <ThemedText ink="neutral" style={styles.searchingText}>
          {t("progress.consulting")}
        </ThemedText>
      </Surface>
    );
  }

  const retracted = sources.flatMap((source) => (source.retracted ? source.number : []));
  return (
    <Surface style={styles.stack}>
      {citesRetracted(answer) && (
        <Notice role="alert" tone="bad" icon={TriangleAlert} text={t("evidence:retractedSince")} />
      )}
      {sentences.length > 0 && (
        <View role="list" aria-label={t("evidence:answerHeading")} style={styles.stack}>
          {sentences.map((sentence, sentenceIndex) => (
            <Claim
              key={sentenceIndex}
              sentence={sentence}
              leading={sentenceIndex === 0}
              openNumber={citation?.sentenceIndex === sentenceIndex ? citation.number : undefined}
              retractedNumbers={retracted}
              onCite={(cited, claim) => onCite({ ...cited, sentenceIndex }, claim)}
            />
          ))}
        </View>
      )}
      {isRunning(status) && (
        <>
          <LoadingShape height={14} />
          <LoadingShape height={14} width="92%" />
          <LoadingShape height={14} width="60%" />
        </>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  searching: { flexDirection: "row", alignItems: "center", gap: space.md },
  searchingText: { flex: 1 },
  stack: { gap: space.md },
});
