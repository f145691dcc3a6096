import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { PressArea, Surface, ThemedText, ToneTag } from "@/components/ui";
import type { ShownSource } from "@/lib/answer/evidence";
import { openInBrowser } from "@/lib/open-in-browser";
import { shadow, space, themedStyles } from "@/theme";
import { PaperTags } from "./PaperTags";

const NUMBER_SIZE = 26;
const JOURNAL_WIDTH = 130;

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
  const { fontScale } = useWindowDimensions();
  // The tallest card sets the row's height, so a second line of tags costs a line of the title.
  const [tagsWrap, setTagsWrap] = useState(false);
  const titleLines = width && tagsWrap ? 2 : Math.round(3 * Math.max(1, fontScale));
  const roomForJournal = { flexBasis: JOURNAL_WIDTH * fontScale };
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
        <View
          onLayout={({ nativeEvent }) => setTagsWrap(nativeEvent.layout.height > 2 * NUMBER_SIZE)}
          style={styles.tags}
        >
          <View style={[styles.number, open && styles.openNumber]}>
            <ThemedText variant="label" ink={open ? "onBrand" : "brand"}>
              {number}
            </ThemedText>
          </View>
          <PaperTags paper={source} />
        </View>
        <ThemedText variant="rowStrong" numberOfLines={open ? undefined : titleLines}>
          {title}
        </ThemedText>
      </PressArea>
      <View style={[styles.footer, !open && styles.snug]}>
        {open ? (
          <ThemedText variant="row" ink="neutral" style={[styles.published, roomForJournal]}>
            {[journal, year].filter(Boolean).join(" · ")}
          </ThemedText>
        ) : (
          <View style={[styles.published, roomForJournal]}>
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
  card: { paddingHorizontal: space.md, paddingVertical: 0 },
  open: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}, ${shadow.card}` },
  summary: { flexGrow: 1, gap: 5, paddingTop: 10 },
  tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 5 },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: colors.brandTint,
  },
  openNumber: { backgroundColor: colors.brand },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  // The link's touch area reaches a little over the title.
  snug: { marginTop: -6 },
  published: { flexGrow: 1, flexShrink: 1, flexDirection: "row", paddingVertical: space.sm },
  journal: { flexShrink: 1 },
  year: { flexShrink: 0 },
  origin: { justifyContent: "center" },
}));
