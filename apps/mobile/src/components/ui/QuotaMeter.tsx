import type { Quota } from "@sustento/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { hero } from "@/theme";
import { ThemedText } from "./ThemedText";

const SIZE = 96;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - 7) / 2, strokeWidth: 7, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  quota: Quota;
  /** The words under the number that remains. */
  caption: string;
}

export function QuotaMeter({ quota: { remaining, total }, caption }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("quota.left", { remaining, total })}
      style={styles.meter}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={hero.glassEdge} />
          {remaining > 0 && (
            <Circle
              {...RING}
              stroke={hero.ring}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * remaining) / total, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <ThemedText variant="title" ink="onHero" maxFontSizeMultiplier={1.1}>
        {remaining}
      </ThemedText>
      <ThemedText variant="tag" ink="onHero" maxFontSizeMultiplier={1.1} style={styles.caption}>
        {caption}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
  caption: { marginTop: -2, fontSize: 11, lineHeight: 12, textAlign: "center" },
});
