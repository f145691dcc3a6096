import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListFailure, ListLoading, PageScroll } from "@/components/ui";

interface Props {
  error: Error | null;
  onRetry: () => void;
}

/** Shown while an answer loads, or when it could not. */
export function AnswerPlaceholder({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation("answer");
  return (
    <PageScroll>
      {error ? (
        <ListFailure title={t("unreachable")} onRetry={onRetry} />
      ) : (
        <ListLoading rowHeight={128} />
      )}
    </PageScroll>
  );
}
