import { accountEndpoints, authEndpoints } from "@sustento/shared";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { errorText } from "@/lib/error-text";
import { deleteAccount } from "@/services/account-deletion";
import { askToConfirm } from "@/stores/confirmation";
import { showSnack } from "@/stores/snack";
import { useServices, useSession, useUserSpace } from "./useServices";

interface Action {
  run: () => void;
  running: boolean;
}

function showFailure(error: unknown): void {
  showSnack({ tone: "bad", text: errorText(error) });
}

export function useDownloadData(): Action {
  const { t } = useTranslation("account");
  const { exporter } = useServices();
  const { api, sync } = useUserSpace();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await sync.run();
      return api.call(accountEndpoints.exportData, {});
    },
  });

  function share(data: object): void {
    const content = JSON.stringify(data, null, 2);
    exporter
      .shareFile({
        name: t("data.fileName"),
        mimeType: "application/json",
        uti: "public.json",
        content,
      })
      .catch(showFailure);
  }

  // Callbacks given to `mutate` are dropped on unmount, so a late reply never reaches the next user.
  return {
    run: () => mutate(undefined, { onSuccess: share, onError: showFailure }),
    running: isPending,
  };
}

export function useSignOut(): () => void {
  const { t } = useTranslation("account");
  const { api, outbox } = useUserSpace();
  const session = useSession();

  async function signOut(): Promise<void> {
    await outbox.loaded;
    const count = outbox.store.getState().edits.length;
    const confirmed = await askToConfirm({
      title: t("signOut.title"),
      body: count > 0 ? t("signOut.unsynced", { count }) : t("signOut.body"),
      confirmLabel: t(count > 0 ? "signOut.discard" : "signOut.action"),
      destructive: count > 0,
    });
    if (!confirmed) return;
    // Offline the server never hears of it, but the only copy of the token is gone.
    api.call(authEndpoints.signOut, {}).catch(() => undefined);
    await session.signOut();
  }

  return () => void signOut().catch(showFailure);
}

export function useDeleteAccount(): Action {
  const { t } = useTranslation("account");
  const space = useUserSpace();
  const session = useSession();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await deleteAccount(space);
      await session.signOut();
    },
    onSuccess: () => showSnack({ tone: "good", text: t("delete.done") }),
    onError: showFailure,
  });

  async function confirmAndDelete(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t("delete.title"),
      body: t("delete.body"),
      confirmLabel: t("delete.confirm"),
      destructive: true,
    });
    if (confirmed) mutate();
  }

  return { run: () => void confirmAndDelete(), running: isPending };
}
