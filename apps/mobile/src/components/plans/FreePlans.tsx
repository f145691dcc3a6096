import { useNavigation } from "@react-navigation/native";
import { MONTHLY_ALLOWANCE } from "@sustento/shared";
import Check from "lucide-react-native/icons/check";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GlyphBox, OptionRow, Surface, ThemedText, ToneTag } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { closePlans } from "@/stores/plans-sheet";
import { space } from "@/theme";

const ROWS = [
  { plan: "student", icon: GraduationCap, tone: "brand" },
  { plan: "free", icon: UserRound, tone: "neutral" },
] as const;

export function FreePlans(): ReactElement {
  return (
    <Surface rows>
      {ROWS.map((row) => (
        <FreePlan key={row.plan} {...row} />
      ))}
    </Surface>
  );
}

function FreePlan({ plan, icon, tone }: (typeof ROWS)[number]): ReactElement {
  const { t } = useTranslation(["plans", "common", "account"]);
  const navigation = useNavigation();
  const current = useAccount().data?.plan;
  const label = t(`common:plans.${plan}`);
  const detail = t(`allowance.${plan}`, { total: MONTHLY_ALLOWANCE[plan] });

  function changeEmail(): void {
    closePlans();
    navigation.navigate("ChangeEmail");
  }

  if (plan === "student" && current === "free")
    return (
      <OptionRow
        icon={icon}
        label={label}
        detail={detail}
        accessibilityHint={t("account:changeEmail.title")}
        onPress={changeEmail}
      />
    );
  return (
    <View accessible style={styles.row}>
      <GlyphBox icon={icon} tone={tone} />
      <View style={styles.beside}>
        <View style={styles.words}>
          <ThemedText variant="label">{label}</ThemedText>
          <ThemedText variant="small" ink="neutral">
            {detail}
          </ThemedText>
        </View>
        {plan === current && <ToneTag tone="good" icon={Check} label={t("current")} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md, paddingHorizontal: 14, paddingVertical: space.sm },
  beside: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
});
