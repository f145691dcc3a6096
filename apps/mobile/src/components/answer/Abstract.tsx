import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Notice, ThemedText } from "@/components/ui";
import { abstractSections } from "@/lib/answer/abstract-sections";
import type { Passage } from "@/lib/answer/evidence";
import { font, space, themedStyles } from "@/theme";

interface Props {
  text: string | null;
  passages: Passage[];
}

export function Abstract({ text, passages }: Props): ReactElement {
  const { t } = useTranslation("answer", { keyPrefix: "paper" });
  const styles = useStyles();
  if (!text) return <Notice tone="neutral" text={t("noAbstract")} />;
  return (
    <View style={styles.abstract}>
      <ThemedText role="heading" aria-level={3} variant="overline" ink="faint">
        {t("abstract")}
      </ThemedText>
      {passages.length > 0 && (
        <ThemedText variant="small" ink="neutral">
          {t("tinted")}
        </ThemedText>
      )}
      {abstractSections(text, passages).map((runs, section) => (
        <ThemedText key={section} selectable variant="answer" accessibilityLanguage="en">
          {runs.map((run, index) => (
            <Text key={index} style={[run.label && styles.label, run.supporting && styles.tinted]}>
              {run.text}
            </Text>
          ))}
        </ThemedText>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  abstract: { gap: space.sm },
  label: { fontFamily: font.readingSemibold, fontSize: 13, color: colors.secondary },
  tinted: { backgroundColor: colors.brandTint },
}));
