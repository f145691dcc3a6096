import {
  authorName,
  referenceRecord,
  referenceText,
  type CitationStyle,
  type Paper,
} from "@sustento/shared";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton, LinkButton, Sheet, ThemedText } from "@/components/ui";
import type { Passage } from "@/lib/answer/evidence";
import { openInBrowser } from "@/lib/open-in-browser";
import { copyText } from "@/lib/copy-text";
import { space } from "@/theme";
import { Abstract } from "./Abstract";
import { PaperTags } from "./PaperTags";

const AUTHORS_SHOWN = 12;
const IDENTIFIERS = ["pmid", "doi"] as const;
const PLACE_IN_JOURNAL = ["volume", "issue", "pages"] as const;

interface Props {
  open: boolean;
  onClose: () => void;
  /** A paper by itself, or a source with its number in an answer. */
  paper: Paper & { number?: number };
  /** Tinted in the abstract. */
  passages?: Passage[];
  /** The style that "Copiar referencia" writes. */
  citationStyle?: CitationStyle;
  onAddToThesis?: () => void;
}

export function PaperSheet({
  open,
  onClose,
  paper,
  passages = [],
  citationStyle = "vancouver",
  onAddToThesis,
}: Props): ReactElement {
  const { t } = useTranslation(["answer", "evidence"]);
  const { number, authorList } = paper;
  const authors = authorList.slice(0, AUTHORS_SHOWN).map(authorName).join(", ");
  const more = authorList.length - AUTHORS_SHOWN;
  const place = PLACE_IN_JOURNAL.map(
    (part) => paper[part] && t(`paper.${part}`, { value: paper[part] }),
  );

  const actions = (
    <>
      <ActionButton
        label={t("sources.openIn", { origin: t(`evidence:origins.${paper.origin}`) })}
        trailingIcon={ArrowUpRight}
        onPress={() => openInBrowser(paper.url)}
      />
      <View style={styles.links}>
        <LinkButton
          icon={Copy}
          label={t("paper.copyReference")}
          onPress={() =>
            void copyText(
              referenceText(referenceRecord(paper), citationStyle),
              t("paper.referenceCopied"),
            )
          }
        />
        {onAddToThesis && (
          <LinkButton
            icon={BookmarkPlus}
            label={t("sources.addToThesis")}
            onPress={onAddToThesis}
          />
        )}
      </View>
    </>
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={number ? t("sources.name", { number }) : t("sources.unnumbered")}
      pinned={actions}
    >
      <View style={styles.record}>
        <View style={styles.wrap}>
          <PaperTags paper={paper} />
        </View>
        <ThemedText selectable variant="question" accessibilityLanguage="en">
          {paper.title}
        </ThemedText>
        {authors !== "" && (
          <ThemedText selectable variant="row">
            {more > 0 ? t("paper.moreAuthors", { authors, more }) : authors}
          </ThemedText>
        )}
        <ThemedText selectable variant="row" ink="neutral">
          {[paper.journal, paper.year, ...place].filter(Boolean).join(" · ")}
        </ThemedText>
      </View>
      <Abstract text={paper.abstract} passages={passages} />
      <View style={styles.wrap}>
        {IDENTIFIERS.map((identifier) => {
          const value = paper[identifier];
          const name = t(`paper.${identifier}`);
          return value ? (
            <LinkButton
              key={identifier}
              icon={Copy}
              label={`${name} ${value}`}
              aria-label={t("paper.copyIdentifier", { name, value })}
              onPress={() => void copyText(value, t("paper.identifierCopied", { name }))}
              style={styles.identifier}
            />
          ) : null;
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  record: { gap: space.sm },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  identifier: { maxWidth: "100%" },
});
