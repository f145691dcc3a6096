import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QuotaMeter, ThemedText } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { space } from "@/theme";

export function AskHeading({ compact }: { compact: boolean }): ReactElement {
  const { t } = useTranslation("ask");
  const quota = useAccount().data?.quota;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {!compact && (
          <ThemedText variant="overline" ink="onHero" maxFontSizeMultiplier={1.2}>
            {t("databases")}
          </ThemedText>
        )}
        <ThemedText
          role="heading"
          variant={compact ? "heading" : "title"}
          ink="onHero"
          maxFontSizeMultiplier={1.2}
        >
          {t("title")}
        </ThemedText>
      </View>
      <View style={styles.meter}>
        {quota && <QuotaMeter quota={quota} caption={t("quotaCaption", { total: quota.total })} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1, gap: space.sm },
  // Holds the meter's place while the account loads.
  meter: { width: 96, height: 96 },
});
