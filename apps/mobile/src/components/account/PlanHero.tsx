import type { Account } from "@sustento/shared";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BrandPanel, GlassInset, QuotaMeter, ThemedText } from "@/components/ui";
import { resetDay } from "@/lib/reset-day";
import { wrappableAddress } from "@/lib/wrappable-address";
import { hero, space } from "@/theme";

export function PlanHero({ account: { plan, email, quota } }: { account: Account }): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  return (
    <BrandPanel style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.words}>
          <ThemedText variant="overline" ink="onHero">
            {t("plan.label")}
          </ThemedText>
          <ThemedText variant="title" ink="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {t(`common:plans.${plan}`)}
          </ThemedText>
          <ThemedText ink="onHeroSoft">{wrappableAddress(email)}</ThemedText>
        </View>
        <QuotaMeter quota={quota} caption={t("plan.remaining", { count: quota.remaining })} />
      </View>
      <GlassInset style={styles.usage}>
        <ThemedText variant="label" ink="onHero">
          {t("plan.used", { used: quota.used, total: quota.total })}
        </ThemedText>
        <View style={styles.row}>
          <CalendarSync size={14} color={hero.text} />
          <ThemedText variant="small" ink="onHero" style={styles.date}>
            {t("plan.resets", { date: resetDay(quota.resetsAt, "d MMM") })}
          </ThemedText>
        </View>
      </GlassInset>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  words: { flex: 1, gap: space.xs },
  usage: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    paddingVertical: 10,
  },
  date: { flexShrink: 1 },
});
