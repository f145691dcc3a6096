import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { errorText } from "@/lib/error-text";
import { submitQuestion, type QuestionRequest } from "@/services/asking/submit-question";
import { isFinalRefusal, isRefusal } from "@/services/backend";
import { askToConfirm } from "@/stores/confirmation";
import { openPlans } from "@/stores/plans-sheet";
import { hideSnack, showSnack } from "@/stores/snack";
import { useAccount } from "./useAccount";
import { useDrafts } from "./useDrafts";
import { useOpenAnswer } from "./useOpenAnswer";
import { useUserSpace } from "./useServices";

interface Asking {
  busy: boolean;
  outOfQuota: boolean;
  /** Starts the query and opens it, or tells the user what stands in its way. */
  ask: (request: QuestionRequest) => void;
}

export function useAsk(): Asking {
  const { t } = useTranslation(["ask", "common"]);
  const navigation = useNavigation();
  const openAnswer = useOpenAnswer();
  const space = useUserSpace();
  const remaining = useAccount().data?.quota.remaining;
  // A submit whose reply was lost may itself hold the month's last query.
  const awaitsReply = useStore(useDrafts(), (state) => state.attempt !== null);
  const outOfQuota = remaining === 0 && !awaitsReply;
  const { mutate, isPending } = useMutation({
    mutationFn: (request: QuestionRequest) => submitQuestion(space, request),
  });

  async function offerRunning(id: string): Promise<void> {
    const wanted = await askToConfirm({
      title: t("running.title"),
      body: t("running.body"),
      confirmLabel: t("running.open"),
    });
    if (wanted) openAnswer(id);
  }

  function ask(request: QuestionRequest): void {
    if (outOfQuota) return openPlans();
    hideSnack();
    mutate(request, {
      onSuccess: ({ id }) =>
        request.retryOf
          ? navigation.dispatch(StackActions.replace("Answer", { id }))
          : openAnswer(id),
      onError(error) {
        // Welcome says why, and a retry could only fail again.
        if (isRefusal(error, "unauthorized")) return;
        if (isRefusal(error, "quota_exhausted")) return openPlans();
        if (isRefusal(error, "query_running") && error.reply.runningId) {
          return void offerRunning(error.reply.runningId);
        }
        const action = { label: t("common:actions.retry"), onPress: () => ask(request) };
        showSnack({
          tone: "bad",
          text: errorText(error),
          ...(!isFinalRefusal(error) && { action }),
        });
      },
    });
  }

  return { busy: isPending, outOfQuota, ask };
}
