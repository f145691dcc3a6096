import { cleanText } from "@sustento/shared";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { askToConfirm } from "@/stores/confirmation";
import { useDrafts } from "./useDrafts";

/** Puts a question in Ask's field, asking first if that would erase what the user typed. */
export function useFillQuestion(onFilled: () => void): (question: string) => void {
  const { t } = useTranslation("ask", { keyPrefix: "replaceDraft" });
  const drafts = useDrafts();
  const lastFilled = useRef("");

  async function fill(question: string): Promise<void> {
    const mayReplace =
      ["", question, lastFilled.current].includes(cleanText(drafts.getState().question)) ||
      (await askToConfirm({ title: t("title"), body: t("body"), confirmLabel: t("confirm") }));
    if (!mayReplace) return;
    lastFilled.current = question;
    drafts.setState({ question });
    onFilled();
  }

  return (question) => void fill(question);
}
