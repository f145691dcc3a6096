import { MONTHLY_ALLOWANCE } from "@sustento/shared";
import Check from "lucide-react-native/icons/check";
import Gem from "lucide-react-native/icons/gem";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  BrandPanel,
  GlassInset,
  GlyphBox,
  LoadingShape,
  ThemedText,
  ToneTag,
} from "@/components/ui";
import type { ProOffer } from "@/hooks/useProOffer";
import { space } from "@/theme";

export function ProPanel({ offer }: { offer: ProOffer }): ReactElement {
  const { t } = useTranslation("plans");
  return (
    <BrandPanel style={styles.panel}>
      <View style={styles.top}>
        <View style={styles.name}>
          <ThemedText variant="overline" ink="onHero">
            {t("pro.name")}
          </ThemedText>
          <View accessible style={styles.allowance}>
            <ThemedText variant="display" ink="onHero">
              {MONTHLY_ALLOWANCE.pro}
            </ThemedText>
            <ThemedText variant="label" ink="onHero">
              {t("pro.unit")}
            </ThemedText>
          </View>
        </View>
        <GlyphBox icon={Gem} size={52} onHero />
      </View>
      <GlassInset style={styles.terms}>
        {offer.state === "loading" ? (
          <View accessible role="progressbar" aria-label={t("pro.loadingPrice")} style={styles.dim}>
            <LoadingShape height={22} width={112} />
          </View>
        ) : (
          <ThemedText variant={offer.state === "forSale" ? "subhead" : "smallStrong"} ink="onHero">
            {offer.state === "forSale"
              ? t("pro.price", { price: offer.plan.price })
              : t("pro.period")}
          </ThemedText>
        )}
        {offer.state === "subscribed" ? (
          <ToneTag onHero icon={Check} label={t("current")} />
        ) : (
          <ThemedText variant="small" ink="onHero">
            {t("pro.cancelAnytime")}
          </ThemedText>
        )}
      </GlassInset>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  top: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flex: 1 },
  allowance: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  terms: {
    minHeight: 46,
    paddingVertical: space.sm,
    flexDirection: "row",
    justifyContent: "space-between",
    alignItems: "center",
    alignContent: "center",
    flexWrap: "wrap",
    columnGap: space.sm,
  },
  dim: { opacity: 0.4 },
});
