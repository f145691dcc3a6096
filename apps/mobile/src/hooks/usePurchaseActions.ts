import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { errorText } from "@/lib/error-text";
import { playHaptic } from "@/lib/haptics";
import { buy, restore, type PurchaseOutcome } from "@/services/purchases";
import type { SnackMessage } from "@/stores/snack";
import { useServices, useUserSpace } from "./useServices";

const TONES = {
  bought: "good",
  restored: "good",
  pending: "caution",
  undelivered: "caution",
  nothingToRestore: "brand",
  failed: "bad",
  storeSilent: "bad",
} as const;

interface Action {
  name: "buy" | "restore";
  run: () => Promise<PurchaseOutcome>;
}

export interface PurchaseActions {
  running: Action["name"] | null;
  buy: (productId: string) => void;
  restore: () => void;
  manage: () => void;
}

/** `tell` gets the outcome, unless the user cancelled. A good one means that Pro is active. */
export function usePurchaseActions(tell: (message: SnackMessage) => void): PurchaseActions {
  const { t } = useTranslation("plans");
  const { billing } = useServices();
  const space = useUserSpace();

  function tellOutcome(outcome: PurchaseOutcome): void {
    if (outcome === "cancelled") return;
    playHaptic(TONES[outcome] === "good" ? "success" : "warning");
    tell({ tone: TONES[outcome], text: t(`outcome.${outcome}`) });
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ run }: Action) => run(),
    onSuccess: tellOutcome,
    onError: (error) => tell({ tone: "bad", text: errorText(error) }),
  });
  return {
    running: isPending ? variables.name : null,
    buy: (productId) => mutate({ name: "buy", run: () => buy(space, billing, productId) }),
    restore: () => mutate({ name: "restore", run: () => restore(space, billing) }),
    manage: () => void billing.manage().catch(() => tellOutcome("storeSilent")),
  };
}
