import { maskIdentifiers, QUESTION_LENGTH } from "@sustento/shared";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemedText } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { questionLength } from "@/lib/answer/question-length";
import { hero, useColors } from "@/theme";

interface Props {
  text: string;
  onHero?: boolean;
}

/** The reminder about patients' data, and the counter. */
export function QuestionHints({ text, onHero }: Props): ReactElement {
  const { t } = useTranslation("ask");
  const colors = useColors();
  const calm = onHero ? hero.softText : colors.secondary;
  const firm = onHero ? hero.alertText : colors.caution;
  const identifies = maskIdentifiers(text) !== text;
  const length = questionLength(text);
  const tooLong = length > QUESTION_LENGTH.max;
  const Shield = identifies ? ShieldAlert : ShieldCheck;

  useAnnouncement(identifies ? t("patientDataFound") : undefined);
  return (
    <View style={styles.row}>
      <Shield size={identifies ? 18 : 14} color={identifies ? firm : calm} />
      <ThemedText
        variant={identifies ? "smallStrong" : "small"}
        style={[styles.reminder, { color: identifies ? firm : calm }]}
      >
        {t(identifies ? "patientDataFound" : "patientData")}
      </ThemedText>
      <ThemedText
        variant={tooLong ? "smallStrong" : "small"}
        maxFontSizeMultiplier={1.2}
        style={{ color: tooLong ? firm : calm }}
      >
        {t("counter", { length, max: QUESTION_LENGTH.max })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  reminder: { flex: 1 },
});
