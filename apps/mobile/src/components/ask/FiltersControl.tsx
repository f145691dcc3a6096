import ChevronRight from "lucide-react-native/icons/chevron-right";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PressArea, Surface, ThemedText, ToneTag } from "@/components/ui";
import { useAskOption } from "@/hooks/useDrafts";
import { filterLabels } from "@/lib/answer/evidence";
import { space, useColors } from "@/theme";
import { FiltersSheet } from "./FiltersSheet";

export function FiltersControl(): ReactElement {
  const { t } = useTranslation("ask", { keyPrefix: "filters" });
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const [filters] = useAskOption("filters");
  const active = filterLabels(filters);
  return (
    <>
      <Surface rows style={styles.card}>
        <PressArea
          aria-label={active.length > 0 ? t("active", { filters: active.join(", ") }) : t("title")}
          onPress={() => setOpen(true)}
          style={styles.row}
        >
          <SlidersHorizontal size={18} color={colors.brand} />
          <View style={styles.summary}>
            <ThemedText variant="label">{t("title")}</ThemedText>
            {active.map((label) => (
              <ToneTag key={label} label={label} />
            ))}
            {active.length === 0 && (
              <ThemedText variant="small" ink="faint" numberOfLines={1} style={styles.hint}>
                {t("hint")}
              </ThemedText>
            )}
          </View>
          <ChevronRight size={18} color={colors.faint} />
        </PressArea>
      </Surface>
      <FiltersSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  summary: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  hint: { flex: 1, textAlign: "right" },
});
