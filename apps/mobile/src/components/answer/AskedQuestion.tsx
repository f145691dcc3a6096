import { shownQuestion } from "@sustento/shared";
import { format } from "date-fns/format";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { es } from "date-fns/locale/es";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BrandPanel, PressArea, ThemedText } from "@/components/ui";
import type { ShownAnswer } from "@/lib/answer/evidence";
import { radius, space } from "@/theme";

export type QuestionKind = "own" | "followUp" | "shared";

interface Props {
  answer: ShownAnswer;
  kind: QuestionKind;
}

export function AskedQuestion({ answer, kind }: Props): ReactElement {
  const { t } = useTranslation("answer", { keyPrefix: "question" });
  const [expanded, setExpanded] = useState(false);

  function when(date: Date): string {
    const time = format(date, "H:mm");
    if (isToday(date)) return t("today", { time });
    return isYesterday(date) ? t("yesterday", { time }) : format(date, "PP", { locale: es });
  }

  return (
    <PressArea aria-expanded={expanded} haptic="selection" onPress={() => setExpanded(!expanded)}>
      <BrandPanel style={styles.panel}>
        <ThemedText variant="overline" ink="onHero">
          {t("caption", { kind: t(kind), when: when(new Date(answer.createdAt)) })}
        </ThemedText>
        <ThemedText variant="question" ink="onHero" numberOfLines={expanded ? undefined : 3}>
          {shownQuestion(answer)}
        </ThemedText>
      </BrandPanel>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingHorizontal: 18, paddingVertical: 14, borderRadius: radius.card },
});
