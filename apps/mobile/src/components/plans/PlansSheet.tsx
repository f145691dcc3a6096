import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { useProOffer } from "@/hooks/useProOffer";
import { usePurchaseCatchUp } from "@/hooks/usePurchaseCatchUp";
import { resetDay } from "@/lib/reset-day";
import { closePlans, usePlansSheetStore } from "@/stores/plans-sheet";
import { Checkout } from "./Checkout";
import { FreePlans } from "./FreePlans";
import { ProPanel } from "./ProPanel";

/** Mounted for as long as a user is signed in, open or not. */
export function PlansSheet(): ReactElement {
  const { t } = useTranslation("plans");
  const open = usePlansSheetStore((state) => state.open);
  const quota = useAccount().data?.quota;
  usePurchaseCatchUp();
  const heading =
    quota?.remaining === 0
      ? {
          title: t("spent.title", { total: quota.total }),
          subtitle: t("spent.subtitle", { date: resetDay(quota.resetsAt, "d 'de' MMMM") }),
        }
      : { title: t("title"), subtitle: t("subtitle") };
  return (
    <Sheet open={open} onClose={closePlans} {...heading}>
      <Plans />
    </Sheet>
  );
}

// Mounted only while the sheet is open, which is when the store is asked for its price.
function Plans(): ReactElement {
  const offer = useProOffer();
  return (
    <>
      <ProPanel offer={offer} />
      <FreePlans />
      {/* The key drops a "pending" notice once Pro arrives. */}
      <Checkout key={String(offer.state === "subscribed")} offer={offer} />
    </>
  );
}
