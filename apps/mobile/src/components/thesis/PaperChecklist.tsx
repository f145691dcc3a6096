import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PressArea, Surface, ThemedText } from "@/components/ui";
import type { PaperOption } from "@/hooks/usePaperChoice";
import { space, themedStyles, useColors } from "@/theme";
import { PaperWarnings } from "./PaperWarnings";

export function PaperChecklist({ options }: { options: PaperOption[] }): ReactElement {
  const { t } = useTranslation("thesis");
  const styles = useStyles();
  const chosen = options.filter(({ ticked }) => ticked).length;
  return (
    <View style={styles.list}>
      <ThemedText role="heading" aria-level={3} variant="overline" ink="faint">
        {t("add.chosen", { chosen, total: options.length })}
      </ThemedText>
      <Surface rows>
        {options.map((option) => (
          <PaperCheck key={option.paper.url} {...option} />
        ))}
      </Surface>
    </View>
  );
}

function PaperCheck({ paper, held, ticked, toggle }: PaperOption): ReactElement {
  const { t } = useTranslation("thesis");
  const styles = useStyles();
  const colors = useColors();
  const { number, title, journal, journalAbbreviation, year } = paper;
  return (
    <PressArea
      role="checkbox"
      aria-checked={ticked}
      disabled={held}
      haptic="selection"
      onPress={toggle}
      style={styles.row}
    >
      <View style={[styles.box, ticked && styles.ticked, held && styles.held]}>
        {(ticked || held) && (
          <Check size={16} strokeWidth={3} color={held ? colors.good : colors.onBrand} />
        )}
      </View>
      <View style={styles.words}>
        <PaperWarnings paper={paper} />
        <ThemedText variant="rowStrong" ink={held ? "neutral" : "text"} numberOfLines={3}>
          {number ? `[${number}] ${title}` : title}
        </ThemedText>
        <ThemedText variant="row" ink="neutral">
          {[journalAbbreviation ?? journal, year].filter(Boolean).join(" · ")}
        </ThemedText>
        {held && (
          <ThemedText variant="smallStrong" ink="good">
            {t("add.held")}
          </ThemedText>
        )}
      </View>
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: space.sm },
  row: { flexDirection: "row", gap: space.md, paddingHorizontal: 14, paddingVertical: space.md },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.fieldEdge,
  },
  ticked: { borderColor: colors.brand, backgroundColor: colors.brand },
  held: { borderColor: colors.goodTint, backgroundColor: colors.goodTint },
  words: { flex: 1, gap: space.xs },
}));
