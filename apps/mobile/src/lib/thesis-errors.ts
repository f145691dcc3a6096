import { THESIS_LIMITS } from "@sustento/shared";
import { i18n } from "@/i18n";
import { ThesisLimitReached } from "@/services/thesis/thesis-editor";
import { showSnack } from "@/stores/snack";
import { errorText } from "./error-text";

export function editErrorText(error: unknown): string {
  return error instanceof ThesisLimitReached
    ? i18n.t(`limits.${error.refusal}`, { ns: "thesis", ...THESIS_LIMITS })
    : errorText(error);
}

export function showEditError(error: unknown): void {
  showSnack({ tone: "bad", text: editErrorText(error) });
}
