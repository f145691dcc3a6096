import {
  referenceSpans,
  type BibliographyEntry,
  type CitationStyle,
  type ReferenceRecord,
  type ThesisReference,
} from "@sustento/shared";
import { memo, type ReactElement } from "react";
import { Text, View } from "react-native";
import { ThemedText } from "@/components/ui";
import { font, space, themedStyles } from "@/theme";
import { PaperWarnings } from "./PaperWarnings";

export type ListedReference = BibliographyEntry<ReferenceRecord & ThesisReference>;

interface Props {
  entry: ListedReference;
  citationStyle: CitationStyle;
  /** Counted from 0, and shown only in Vancouver. */
  position: number;
  marked: boolean;
}

/** A reference as it will be exported. */
export const ReferenceLine = memo(function ReferenceLine({
  entry: { record, yearLetter },
  citationStyle,
  position,
  marked,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {citationStyle === "vancouver" && (
        <View style={[styles.number, marked && styles.markedNumber]}>
          <ThemedText variant="label" ink={marked ? "onBrand" : "brand"}>
            {position + 1}
          </ThemedText>
        </View>
      )}
      <View style={styles.words}>
        <PaperWarnings paper={record.paper} />
        <ThemedText variant="row" accessibilityLanguage="en">
          {referenceSpans(record, citationStyle, yearLetter).map(({ text, italic }, index) => (
            <Text key={index} style={italic && styles.italic}>
              {text}
            </Text>
          ))}
        </ThemedText>
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.md,
    paddingLeft: 14,
    paddingVertical: space.md,
  },
  number: {
    minWidth: 28,
    paddingHorizontal: space.xs,
    paddingVertical: 3,
    alignItems: "center",
    borderRadius: 10,
    backgroundColor: colors.brandTint,
  },
  markedNumber: { backgroundColor: colors.brand },
  words: { flex: 1, gap: 6 },
  italic: { fontFamily: font.readingItalic },
}));
