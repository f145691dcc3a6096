import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PressArea, Surface, ThemedText, ToneTag } from "@/components/ui";
import type { ShownSource } from "@/lib/answer/evidence";
import { openInBrowser } from "@/lib/open-in-browser";
import { shadow, space, themedStyles } from "@/theme";
import { PaperTags } from "./PaperTags";

interface Props {
  source: ShownSource;
  /** The reader came here from a citation. */
  open: boolean;
  width?: number;
  onPress: () => void;
  ref?: Ref<View>;
  children?: ReactNode;
}

export function SourceCard({ source, open, width, onPress, ref, children }: Props): ReactElement {
  const { t } = useTranslation(["answer", "evidence"]);
  const styles = useStyles();
  const summary = useRef<View>(null);
  // An animated view keeps the ref that it mounted with, and ours comes only when the card opens.
  useImperativeHandle<View | null, View | null>(ref, () => summary.current);
  const { number, title, year } = source;
  const journal = open ? source.journal : (source.journalAbbreviation ?? source.journal);
  const origin = t(`evidence:origins.${source.origin}`);
  return (
    <Surface
      role="group"
      aria-label={t("sources.name", { number })}
      style={[styles.card, open && styles.open, { width }]}
    >
      <PressArea ref={summary} onPress={onPress} style={styles.summary}>
        <View style={styles.tags}>
          <View style={[styles.number, open && styles.openNumber]}>
            <ThemedText variant="label" ink={open ? "onBrand" : "brand"}>
              {number}
            </ThemedText>
          </View>
          <PaperTags paper={source} />
        </View>
        <ThemedText variant="rowStrong" numberOfLines={open ? undefined : 3}>
          {title}
        </ThemedText>
      </PressArea>
      <View style={styles.footer}>
        {open ? (
          <ThemedText variant="row" ink="neutral" style={styles.published}>
            {[journal, year].filter(Boolean).join(" · ")}
          </ThemedText>
        ) : (
          <View style={styles.published}>
            <ThemedText variant="row" ink="neutral" numberOfLines={1} style={styles.journal}>
              {journal}
            </ThemedText>
            <ThemedText variant="row" ink="neutral" style={styles.year}>
              {journal && year ? `\u00A0· ${year}` : year}
            </ThemedText>
          </View>
        )}
        <PressArea
          role="link"
          aria-label={t("sources.openIn", { origin })}
          onPress={() => openInBrowser(source.url)}
          style={styles.origin}
        >
          <ToneTag tone="neutral" label={origin} trailingIcon={ArrowUpRight} />
        </PressArea>
      </View>
      {children}
    </Surface>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: 14, paddingTop: 0, paddingBottom: 2 },
  open: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}, ${shadow.card}` },
  summary: { flexGrow: 1, gap: space.sm, paddingTop: space.md },
  tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 5 },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: colors.brandTint,
  },
  openNumber: { backgroundColor: colors.brand },
  footer: { flexDirection: "row", alignItems: "center", gap: space.sm },
  published: { flex: 1, flexDirection: "row" },
  journal: { flexShrink: 1 },
  year: { flexShrink: 0 },
  origin: { justifyContent: "center" },
}));
