import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { hero, radius, space } from "@/theme";
import { ThemedText } from "./ThemedText";

const GLASS = [hero.glassEdge, hero.glassFill] as const;

export function Logo({ onHero }: { onHero?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <LinearGradient
        aria-hidden
        colors={onHero ? GLASS : hero.logoGradient}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.mark}
      >
        <ThemedText variant="heading" ink="onHero" allowFontScaling={false} style={styles.letters}>
          {t("brand.mark")}
        </ThemedText>
      </LinearGradient>
      <ThemedText variant="heading" ink={onHero ? "onHero" : "brand"} maxFontSizeMultiplier={1.2}>
        {t("brand.name")}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: "row", alignItems: "center", gap: space.md },
  mark: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: "center",
    justifyContent: "center",
  },
  letters: { letterSpacing: 0.5, marginTop: -2 },
});
