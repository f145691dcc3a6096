import { useNavigation } from "@react-navigation/native";
import BookOpenText from "lucide-react-native/icons/book-open-text";
import Gem from "lucide-react-native/icons/gem";
import Link from "lucide-react-native/icons/link";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RestorePurchasesRow } from "@/components/plans/RestorePurchasesRow";
import { GroupLabel, OptionRow, Surface, ToneTag } from "@/components/ui";
import { useOpenPage } from "@/hooks/useOpenPage";
import { useSharedLinks } from "@/hooks/useSharedLinks";
import { openPlans } from "@/stores/plans-sheet";

export function SettingsRows(): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const openPage = useOpenPage();
  const count = useSharedLinks().data?.length ?? 0;
  return (
    <>
      <GroupLabel label={t("settings.title")} />
      <Surface rows>
        <OptionRow
          icon={Gem}
          tone="study"
          label={t("settings.plans")}
          onPress={() => openPlans()}
        />
        <RestorePurchasesRow />
        <OptionRow
          icon={Link}
          label={t("settings.links")}
          trailing={
            count > 0 && <ToneTag tone="neutral" label={t("settings.liveLinks", { count })} />
          }
          onPress={() => navigation.navigate("SharedLinks")}
        />
        <OptionRow
          icon={Scale}
          tone="caution"
          label={t("settings.legal")}
          onPress={() => navigation.navigate("Legal")}
        />
        <OptionRow
          icon={BookOpenText}
          label={t("settings.complaints")}
          onPress={() => openPage("complaints")}
        />
      </Surface>
    </>
  );
}
