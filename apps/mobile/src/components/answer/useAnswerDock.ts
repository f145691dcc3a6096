import { shownQuestion, type Query } from "@sustento/shared";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Copy from "lucide-react-native/icons/copy";
import PencilLine from "lucide-react-native/icons/pencil-line";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import type { ActionButtonProps } from "@/components/ui";
import { useAskAgain } from "@/hooks/useAskAgain";
import { useBackToAsk } from "@/hooks/useBackToAsk";
import { useFillQuestion } from "@/hooks/useFillQuestion";
import type { QueryStream } from "@/hooks/useQueryStream";
import { copiedAnswer } from "@/lib/answer/answer-text";
import { copyText } from "@/lib/copy-text";

interface Options {
  stream: QueryStream;
  onShare: () => void;
  /** Absent outside thesis mode. */
  onThesis: (() => void) | undefined;
}

/** What the dock offers in each state of a query. */
export function useAnswerDock(
  query: Query,
  { stream, onShare, onThesis }: Options,
): ActionButtonProps[] {
  const { t } = useTranslation(["answer", "common"]);
  const askAgain = useAskAgain(query, query.filters);
  const fillQuestion = useFillQuestion(useBackToAsk());

  const retry = { label: t("common:actions.retry"), icon: RotateCw };
  const rephrase = {
    label: t("actions.rephrase"),
    icon: PencilLine,
    onPress: () => fillQuestion(shownQuestion(query)),
  };
  const uses = [
    { label: t("common:actions.share"), icon: Share, onPress: onShare },
    {
      label: t("actions.copy"),
      icon: Copy,
      onPress: () => void copyText(copiedAnswer(query), t("copy.done")),
    },
    ...(onThesis ? [{ label: t("actions.thesis"), icon: BookmarkPlus, onPress: onThesis }] : []),
  ];

  if (stream.lost) return [{ ...retry, onPress: stream.reattach }];
  switch (query.status) {
    case "searching":
      return [];
    case "drafting":
      return uses.map((action) => ({ ...action, disabled: true }));
    case "answered":
      return uses;
    case "no_sources":
      return query.unavailableOrigins.length > 0
        ? [rephrase, { ...retry, ...askAgain }]
        : [rephrase];
    case "failed":
      return [{ ...retry, ...askAgain }];
  }
}
