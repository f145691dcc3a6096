import { MONTHLY_ALLOWANCE } from "@sustento/shared";
import Check from "lucide-react-native/icons/check";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GlyphBox, Surface, ThemedText, ToneTag } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { space } from "@/theme";

const ROWS = [
  { plan: "student", icon: GraduationCap, tone: "brand" },
  { plan: "free", icon: UserRound, tone: "neutral" },
] as const;

export function FreePlans(): ReactElement {
  const { t } = useTranslation(["plans", "common"]);
  const current = useAccount().data?.plan;
  return (
    <Surface rows>
      {ROWS.map(({ plan, icon, tone }) => (
        <View key={plan} accessible style={styles.row}>
          <GlyphBox icon={icon} tone={tone} />
          <View style={styles.beside}>
            <View style={styles.words}>
              <ThemedText variant="label">{t(`common:plans.${plan}`)}</ThemedText>
              <ThemedText variant="small" ink="neutral">
                {t(`allowance.${plan}`, { total: MONTHLY_ALLOWANCE[plan] })}
              </ThemedText>
            </View>
            {plan === current && <ToneTag tone="good" icon={Check} label={t("current")} />}
          </View>
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md, paddingHorizontal: 14, paddingVertical: space.sm },
  beside: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
});
