import type { Collection } from "@sustento/shared";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GlyphBox, PressArea, Surface, ThemedText, ToneTag } from "@/components/ui";
import { space, useColors } from "@/theme";

interface Props {
  collection: Collection;
  unsynced: boolean;
  onPress: () => void;
}

export function CollectionCard({ collection, unsynced, onPress }: Props): ReactElement {
  const { t } = useTranslation("thesis");
  const colors = useColors();
  const { name, style, references } = collection;
  const retracted = references.filter(({ paper }) => paper.retracted).length;
  return (
    <PressArea onPress={onPress}>
      <Surface style={styles.card}>
        <GlyphBox icon={GraduationCap} />
        <View style={styles.words}>
          <ThemedText variant="rowStrong" numberOfLines={3}>
            {name}
          </ThemedText>
          <View style={styles.facts}>
            <ThemedText variant="small" ink="neutral">
              {t("count", { count: references.length })}
            </ThemedText>
            <ToneTag tone={style === "apa7" ? "study" : "brand"} label={t(`styles.${style}`)} />
            {retracted > 0 && (
              <ToneTag
                tone="bad"
                icon={TriangleAlert}
                label={t("retracted", { count: retracted })}
              />
            )}
            {unsynced && <ToneTag tone="caution" icon={RefreshCw} label={t("sync.pending")} />}
          </View>
        </View>
        <ChevronRight size={18} color={colors.faint} />
      </Surface>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.md, padding: 14 },
  words: { flex: 1, gap: 6 },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: 6,
  },
});
