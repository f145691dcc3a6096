import { zodResolver } from "@hookform/resolvers/zod";
import { queryEndpoints, QUESTION_LENGTH } from "@sustento/shared";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { validationText } from "@/lib/error-text";
import { questionLength } from "@/lib/answer/question-length";
import type { QuestionRequest } from "@/services/asking/submit-question";
import { openPlans } from "@/stores/plans-sheet";
import { useAsk } from "./useAsk";
import { useDraftText } from "./useDrafts";
import { useOnline } from "./useOnline";
import { useOpenAnswer } from "./useOpenAnswer";
import { useRunningQueryId } from "./useRunningQueryWatch";

const resolver = zodResolver(queryEndpoints.submit.input.pick({ question: true }));

interface QuestionForm {
  problem: string | undefined;
  button: { label: string; onPress: () => void; disabled?: boolean; busy?: boolean };
}

/** Checks and sends the stored draft of a first question or a follow-up. */
export function useQuestionForm(options: Omit<QuestionRequest, "question">): QuestionForm {
  const { t } = useTranslation(["ask", "common", "validation"]);
  const { value } = useDraftText(options.followUpOf);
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
    problem:
      questionLength(value) > QUESTION_LENGTH.max
        ? t("validation:question_too_long")
        : validationText(formState.errors.question?.message),
    button: button(),
  };
}
