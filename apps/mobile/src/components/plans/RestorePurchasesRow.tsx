import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionRow } from "@/components/ui";
import { useOnline } from "@/hooks/useOnline";
import { usePurchaseActions } from "@/hooks/usePurchaseActions";
import { showSnack } from "@/stores/snack";

export function RestorePurchasesRow(): ReactElement {
  const { t } = useTranslation(["plans", "account"]);
  const { running, restore } = usePurchaseActions(showSnack);
  const online = useOnline();
  return (
    <OptionRow
      icon={RotateCcw}
      tone="good"
      label={t("restore.action")}
      onPress={restore}
      {...(running && { disabled: true, detail: t("restore.running") })}
      {...(!online && { disabled: true, detail: t("account:data.needsConnection") })}
    />
  );
}
