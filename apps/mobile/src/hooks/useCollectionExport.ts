import {
  listFile,
  listText,
  referenceRecord,
  thesisEndpoints,
  type Collection,
  type ExportFormat,
  type ReferenceList,
} from "@sustento/shared";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { errorText } from "@/lib/error-text";
import { pendingOperations } from "@/services/thesis/shown-collections";
import { showSnack } from "@/stores/snack";
import { useServices, useUserSpace } from "./useServices";

interface CollectionExport {
  shareFile: (format: ExportFormat) => void;
  shareText: () => void;
}

/** Made on the phone from what the screen shows, so it needs no network. */
export function useCollectionExport({ name, style, references }: Collection): CollectionExport {
  const { t } = useTranslation(["thesis", "common"]);
  const { exporter } = useServices();

  function attempt(share: (list: ReferenceList) => Promise<void>): void {
    const records = references.map(({ paper }) => referenceRecord(paper));
    share({ name, style, records }).catch(() =>
      showSnack({
        tone: "bad",
        text: t("export.failed"),
        action: { label: t("common:actions.retry"), onPress: () => attempt(share) },
      }),
    );
  }

  return {
    shareFile: (format) =>
      attempt((list) =>
        exporter.shareFile({
          ...listFile(list, format),
          uti: format === "rtf" ? "public.rtf" : "public.data",
        }),
      ),
    shareText: () =>
      attempt(async (list) => {
        if ((await exporter.shareText(listText(list))) === "copied")
          showSnack({ tone: "good", text: t("export.copied") });
      }),
  };
}

/** Takes a collection's id and gives the address that its files went to. */
export function useMailCollection(): UseMutationResult<string, Error, string> {
  const { t } = useTranslation("thesis");
  const { api, sync, thesis, outbox } = useUserSpace();
  return useMutation({
    async mutationFn(id) {
      // The server writes the files, so it must first hold what the screen shows.
      await sync.run();
      const { error } = sync.store.getState();
      const pending = pendingOperations(thesis.store.getState(), outbox.store.getState().edits);
      if (error && pending.length > 0) throw error;
      return (await api.call(thesisEndpoints.mail, { id })).email;
    },
    onSuccess: (email) => showSnack({ tone: "good", text: t("export.mailed", { email }) }),
    onError: (error) => showSnack({ tone: "bad", text: errorText(error) }),
  });
}
