import { zodResolver } from "@hookform/resolvers/zod";
import { queryEndpoints, QUESTION_LENGTH } from "@sustento/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { validationText } from "@/lib/error-text";
import { questionLength } from "@/lib/answer/question-length";
import { draftText, withDraftText } from "@/services/asking/drafts";
import type { QuestionRequest } from "@/services/asking/submit-question";
import { openPlans } from "@/stores/plans-sheet";
import { useAsk } from "./useAsk";
import { useDrafts } from "./useDrafts";
import { useOnline } from "./useOnline";
import { useOpenAnswer } from "./useOpenAnswer";
import { useRunningQueryId } from "./useRunningQueryWatch";

const resolver = zodResolver(queryEndpoints.submit.input.pick({ question: true }));

interface QuestionForm {
  field: { value: string; onChangeText: (text: string) => void; problem: string | undefined };
  button: { label: string; onPress: () => void; disabled?: boolean; busy?: boolean };
}

/** The field and button of a first question or a follow-up, over its stored draft. */
export function useQuestionForm(options: Omit<QuestionRequest, "question">): QuestionForm {
  const { t } = useTranslation(["ask", "common", "validation"]);
  const drafts = useDrafts();
  const value = useStore(drafts, (state) => draftText(state, options.followUpOf));
  const { handleSubmit, formState } = useForm({ resolver, values: { question: value } });
  const { ask, busy, outOfQuota } = useAsk();
  const openAnswer = useOpenAnswer();
  const runningId = useRunningQueryId();
  const online = useOnline();

  function submit(): void {
    void handleSubmit(({ question }) => ask({ ...options, question }))();
  }

  function button(): QuestionForm["button"] {
    if (!online) return { label: t("common:offline"), onPress: submit, disabled: true };
    if (runningId && !busy)
      return { label: t("running.open"), onPress: () => openAnswer(runningId) };
    return { label: t("submit"), onPress: outOfQuota ? openPlans : submit, busy };
  }

  return {
    field: {
      value,
      onChangeText: (text) =>
        drafts.setState((state) => withDraftText(state, options.followUpOf, text)),
      problem:
        questionLength(value) > QUESTION_LENGTH.max
          ? t("validation:question_too_long")
          : validationText(formState.errors.question?.message),
    },
    button: button(),
  };
}
