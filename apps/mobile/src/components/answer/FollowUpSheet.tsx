import { emergencyKind, shownQuestion, type Query } from "@sustento/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmergencyAdvice } from "@/components/ask/EmergencyAdvice";
import { QuestionHints } from "@/components/ask/QuestionHints";
import { ActionButton, LabeledField, Sheet, ThemedText } from "@/components/ui";
import { useDraftText } from "@/hooks/useDrafts";
import { useQuestionForm } from "@/hooks/useQuestionForm";
import { filterLabels } from "@/lib/answer/evidence";
import { radius, space, themedStyles } from "@/theme";

interface Props {
  open: boolean;
  onClose: () => void;
  query: Query;
}

export function FollowUpSheet({ open, onClose, query }: Props): ReactElement {
  const { t } = useTranslation("answer", { keyPrefix: "followUp" });
  const { id, thesisMode, filters } = query;
  const { problem, button } = useQuestionForm({ followUpOf: id, thesisMode, filters });
  return (
    <Sheet open={open} onClose={onClose} title={t("title")} subtitle={t("subtitle")}>
      <FollowUpField query={query} problem={problem} />
      <ActionButton {...button} size="large" />
    </Sheet>
  );
}

// It reads the draft itself: props reach a sheet one render late, which would move the caret.
function FollowUpField({ query, problem }: { query: Query; problem?: string }): ReactElement {
  const { t } = useTranslation(["answer", "ask"]);
  const styles = useStyles();
  const field = useDraftText(query.id);
  const emergency = emergencyKind(field.value);
  const inherited = filterLabels(query.filters).join(", ");
  return (
    <>
      {emergency ? (
        <EmergencyAdvice kind={emergency} />
      ) : (
        <View style={styles.earlier}>
          <ThemedText variant="row" numberOfLines={2}>
            {shownQuestion(query)}
          </ThemedText>
          {inherited !== "" && (
            <ThemedText variant="small" ink="neutral">
              {t("ask:filters.active", { filters: inherited })}
            </ThemedText>
          )}
        </View>
      )}
      <View style={styles.field}>
        <LabeledField
          {...field}
          problem={problem}
          multiline
          label={t("followUp.field")}
          placeholder={t("followUp.placeholder")}
        />
        <QuestionHints text={field.value} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  earlier: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.well,
  },
  field: { gap: space.sm },
}));
