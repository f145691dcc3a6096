import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Quote from "lucide-react-native/icons/quote";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BrandPanel, GlassInset, GlyphBox, Logo, ThemedText } from "@/components/ui";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useSmallPhone } from "@/hooks/useSmallPhone";
import { space } from "@/theme";
import { FormColumn } from "./FormColumn";

/** What the headline needs to break at its comma. */
const HEADLINE_WIDTH = 342;
const LARGE_TEXT = 1.3;

const BENEFITS = [
  { name: "search", icon: Search },
  { name: "cite", icon: Quote },
  { name: "export", icon: GraduationCap },
] as const;

/** Gives way to the form: little room drops the benefits, and the keyboard all but the logo. */
export function WelcomeHero(): ReactElement {
  const { t } = useTranslation("signIn");
  const { top } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const roomy = !useSmallPhone() && fontScale <= LARGE_TEXT;
  const wide = width >= HEADLINE_WIDTH + 2 * space.xxl;
  const typing = useKeyboardOpen();
  return (
    <BrandPanel style={[styles.panel, { paddingTop: Math.max(top, space.md) + space.md }]}>
      <FormColumn style={styles.column}>
        <Logo onHero />
        {!typing && (
          <ThemedText
            role="heading"
            variant={roomy && wide ? "display" : "title"}
            style={styles.headline}
            ink="onHero"
            maxFontSizeMultiplier={LARGE_TEXT}
          >
            {t("welcome.title")}
          </ThemedText>
        )}
        {!typing && roomy && (
          <GlassInset style={styles.benefits}>
            {BENEFITS.map(({ name, icon }) => (
              <View key={name} style={styles.benefit}>
                <GlyphBox onHero icon={icon} size={28} />
                <ThemedText variant="bodyMedium" ink="onHero" style={styles.words}>
                  {t(`welcome.benefits.${name}`)}
                </ThemedText>
              </View>
            ))}
          </GlassInset>
        )}
      </FormColumn>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.xxl, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  column: { gap: space.lg },
  headline: { maxWidth: HEADLINE_WIDTH, letterSpacing: -0.7 },
  benefits: { gap: space.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
