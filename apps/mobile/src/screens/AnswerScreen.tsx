import FileQuestionMark from "lucide-react-native/icons/file-question-mark";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AnswerPlaceholder } from "@/components/answer/AnswerPlaceholder";
import { OwnAnswer } from "@/components/answer/OwnAnswer";
import { Page, PageScroll, StatusPanel, ToneTag, TopBar } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { useBackToAsk } from "@/hooks/useBackToAsk";
import { useGoBack } from "@/hooks/useGoBack";
import { useSavedQuery } from "@/hooks/useSavedQuery";
import type { ScreenProps } from "@/navigation/routes";
import { isFinalRefusal } from "@/services/backend";

export function AnswerScreen({ route }: ScreenProps<"Answer">): ReactElement {
  const { t } = useTranslation(["answer", "common", "history"]);
  const goBack = useGoBack();
  const backToAsk = useBackToAsk();
  const quota = useAccount().data?.quota;
  const { data: query, error, refetch } = useSavedQuery(route.params.id);
  const quotaTag = quota && (
    <ToneTag maxFontSizeMultiplier={1.15} label={t("common:quota.left", quota)} />
  );

  return (
    <Page topBar={<TopBar title={t("title")} onBack={goBack} trailing={quotaTag} />}>
      {query ? (
        <OwnAnswer key={query.id} query={query} />
      ) : isFinalRefusal(error) ? (
        <PageScroll>
          <StatusPanel
            icon={FileQuestionMark}
            title={t("gone.title")}
            body={t("gone.body")}
            action={{ label: t("history:empty.action"), onPress: backToAsk }}
          />
        </PageScroll>
      ) : (
        <AnswerPlaceholder error={error} onRetry={() => void refetch()} />
      )}
    </Page>
  );
}
