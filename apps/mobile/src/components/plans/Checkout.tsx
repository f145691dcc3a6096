import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  ActionButton,
  LinkButton,
  Notice,
  ThemedText,
  type ActionButtonProps,
} from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useOnline } from "@/hooks/useOnline";
import { useOpenPage } from "@/hooks/useOpenPage";
import type { ProOffer } from "@/hooks/useProOffer";
import { usePurchaseActions } from "@/hooks/usePurchaseActions";
import { closePlans, usePlansSheetStore } from "@/stores/plans-sheet";
import { showSnack, type SnackMessage } from "@/stores/snack";
import { space } from "@/theme";

export function Checkout({ offer }: { offer: ProOffer }): ReactElement {
  const { t } = useTranslation(["plans", "common"]);
  const openPage = useOpenPage();
  const online = useOnline();
  const [outcome, setOutcome] = useState<SnackMessage | null>(null);
  const { running, buy, restore, manage } = usePurchaseActions((message) => {
    if (message.tone === "good") closePlans();
    if (usePlansSheetStore.getState().open) setOutcome(message);
    else showSnack(message);
  });

  const afresh = (act: () => void) => (): void => {
    setOutcome(null);
    act();
  };

  function nextStep(): { obstacle?: SnackMessage; button?: ActionButtonProps } {
    const blocked = { label: t("subscribe"), onPress: () => undefined, disabled: true };
    switch (offer.state) {
      case "forSale":
        return { button: { label: t("subscribe"), onPress: () => buy(offer.plan.productId) } };
      case "loading":
        return { button: blocked };
      case "offline":
      case "unavailable":
        return {
          button: blocked,
          obstacle: { tone: "caution", text: t(`obstacle.${offer.state}`) },
        };
      case "failed":
        return {
          button: { label: t("common:actions.retry"), onPress: offer.retry },
          obstacle: { tone: "bad", text: t("obstacle.failed") },
        };
      case "subscribed":
        return offer.inAnotherStore
          ? { obstacle: { tone: "brand", text: t("anotherStore") } }
          : { button: { label: t("manage"), onPress: manage, look: "tinted" } };
    }
  }

  const { obstacle, button } = nextStep();
  useAnnouncement(obstacle?.text);
  useAnnouncement(outcome?.text);
  return (
    <View style={styles.checkout}>
      {outcome && <Notice role="alert" tone={outcome.tone} text={outcome.text} />}
      {obstacle && <Notice role="status" tone={obstacle.tone} text={obstacle.text} />}
      {button && (
        <ActionButton
          size="large"
          busy={running === "buy"}
          disabled={running === "restore"}
          {...button}
          onPress={afresh(button.onPress)}
        />
      )}
      <View>
        <ThemedText variant="small" ink="neutral" style={styles.renewal}>
          {t("renewal")}
        </ThemedText>
        <View style={styles.links}>
          <LinkButton
            label={t(running === "restore" ? "restore.running" : "restore.action")}
            disabled={!online || running !== null}
            onPress={afresh(restore)}
          />
          <LinkButton role="link" label={t("terms")} onPress={() => openPage("terms")} />
          <LinkButton role="link" label={t("privacy")} onPress={() => openPage("privacy")} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: space.md },
  renewal: { textAlign: "center" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.md },
});
