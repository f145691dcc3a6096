import Link2Off from "lucide-react-native/icons/link-2-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AnswerPlaceholder } from "@/components/answer/AnswerPlaceholder";
import { AnswerView } from "@/components/answer/AnswerView";
import { SearchNotes } from "@/components/answer/SearchNotes";
import { Page, PageScroll, StatusPanel, TopBar } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useSharedAnswer } from "@/hooks/useSharedAnswer";
import type { ScreenProps } from "@/navigation/routes";

export function SharedAnswerScreen({ route }: ScreenProps<"SharedAnswer">): ReactElement {
  const { t } = useTranslation(["answer", "evidence"]);
  const goBack = useGoBack();
  const { data, error, refetch } = useSharedAnswer(route.params.id);
  const answer = data && { ...data, status: "answered" as const, restatement: null };

  return (
    <Page topBar={<TopBar title={t("shared.title")} onBack={goBack} />}>
      {answer ? (
        <AnswerView key={route.params.id} answer={answer} kind="shared">
          <SearchNotes answer={answer} />
        </AnswerView>
      ) : answer === null ? (
        <PageScroll>
          <StatusPanel
            icon={Link2Off}
            title={t("evidence:shareUnavailable")}
            body={t("shared.gone")}
          />
        </PageScroll>
      ) : (
        <AnswerPlaceholder error={error} onRetry={() => void refetch()} />
      )}
    </Page>
  );
}
