import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { showEditError } from "@/lib/thesis-errors";
import { showSnack } from "@/stores/snack";
import { useThesisEditor } from "./useCollections";

/** Each tells the user how it went, and so never rejects. */
interface ReferenceEdits {
  move: (referenceId: string, toIndex: number) => Promise<void>;
  remove: (referenceId: string) => Promise<void>;
}

export function useReferenceEdits(collectionId: string): ReferenceEdits {
  const { t } = useTranslation("thesis");
  const editor = useThesisEditor();
  return useMemo(
    () => ({
      move: (referenceId, toIndex) =>
        editor.move(collectionId, referenceId, toIndex).then(() => {
          AccessibilityInfo.announceForAccessibility(t("reference.moved", { number: toIndex + 1 }));
        }, showEditError),
      remove: (referenceId) =>
        editor.remove(collectionId, referenceId).then((undo) => {
          showSnack({
            tone: "brand",
            text: t("reference.removed"),
            action: { label: t("reference.undo"), onPress: () => void undo().catch(showEditError) },
          });
        }, showEditError),
    }),
    [collectionId, editor, t],
  );
}
