import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER, space } from "@/theme";
import { GlyphButton } from "./GlyphButton";
import { Logo } from "./Logo";
import { ThemedText } from "./ThemedText";

interface Props {
  /** Without a title the bar shows the logo. */
  title?: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function TopBar({ title, onBack, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && <GlyphButton icon={ArrowLeft} label={t("actions.back")} onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <ThemedText
            role="heading"
            variant={onBack ? "heading" : "title"}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </ThemedText>
        ) : (
          <Logo />
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: GUTTER,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  trailing: { maxWidth: "42%" },
});
