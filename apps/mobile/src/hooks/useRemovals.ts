import { isRunning } from "@sustento/shared";
import { onlineManager } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "@/lib/error-text";
import type { HistoryEntry } from "@/services/history/history-index";
import type { Edit } from "@/services/sync/outbox";
import { askToConfirm } from "@/stores/confirmation";
import { showSnack } from "@/stores/snack";
import { useUserSpace } from "./useServices";

/** Each asks first, and works offline. */
interface Removals {
  deleteQuery(entry: HistoryEntry): Promise<void>;
  revokeLink(shareId: string): Promise<void>;
}

export function useRemovals(): Removals {
  const { t } = useTranslation(["history", "sharing", "common"]);
  const { outbox } = useUserSpace();

  return useMemo(() => {
    async function confirmAndQueue(
      edit: Edit,
      title: string,
      lines: string[],
      confirmLabel: string,
    ): Promise<void> {
      if (!(await askToConfirm({ title, body: lines.join(" "), confirmLabel, destructive: true })))
        return;
      await outbox
        .add(edit)
        .catch((error: unknown) => showSnack({ tone: "bad", text: errorText(error) }));
    }
    const offlineWarning = (): string[] =>
      onlineManager.isOnline() ? [] : [t("sharing:revoke.offline")];

    return {
      deleteQuery: ({ id, status, shareId }) =>
        confirmAndQueue(
          { kind: "deleteQuery", queryId: id },
          t("delete.title"),
          [
            t(isRunning(status) ? "delete.running" : "delete.body"),
            ...(shareId ? [t("delete.link"), ...offlineWarning()] : []),
            ...(status === "answered" ? [t("delete.answered")] : []),
          ],
          t("common:actions.delete"),
        ),
      revokeLink: (shareId) =>
        confirmAndQueue(
          { kind: "revokeShare", shareId },
          t("sharing:revoke.title"),
          [t("sharing:revoke.body"), ...offlineWarning()],
          t("sharing:revoke.action"),
        ),
    };
  }, [outbox, t]);
}
