import { splitAtMarkers, type Citation, type Sentence } from "@sustento/shared";
import { Fragment, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import Markdown, { type RenderFunction, type RenderRules } from "react-native-markdown-display";
import { ThemedText } from "@/components/ui";
import { sentenceMarkdown, sentenceParser } from "@/lib/answer/sentence-markdown";
import { font, themedStyles } from "@/theme";

// The library's own keys change on every render, which would drop the focus from a marker.
const inline: RenderFunction = (node, children) => <Fragment key={node.index}>{children}</Fragment>;
const PLAIN_RULES: RenderRules = {
  body: inline,
  paragraph: inline,
  textgroup: inline,
  text: (node) => node.content,
};

interface Props {
  sentence: Sentence;
  /** The bottom line, which comes first. */
  leading: boolean;
  /** The source that the reader opened from this sentence. */
  openNumber: number | undefined;
  retractedNumbers: number[];
  onCite: (citation: Citation, claim: View | null) => void;
}

export function Claim({
  sentence,
  leading,
  openNumber,
  retractedNumbers,
  onCite,
}: Props): ReactElement {
  const { t } = useTranslation("answer");
  const styles = useStyles();
  const view = useRef<View>(null);
  const { text, citations } = sentence;
  const nameOf = (number: number): string => t("sources.name", { number });

  /** Markers are small, so anywhere else on the sentence opens its first citation. */
  function cite(wanted?: number): void {
    const citation = citations.find(({ number }) => number === wanted) ?? citations[0];
    if (citation) onCite(citation, view.current);
  }

  const marker: RenderFunction = (node) => {
    const number = Number(node.attributes.href);
    return (
      <Text
        key={node.index}
        role="link"
        aria-label={nameOf(number)}
        onPress={() => cite(number)}
        style={[
          styles.marker,
          retractedNumbers.includes(number) && styles.retractedMarker,
          number === openNumber && styles.openMarker,
        ]}
      >
        [{number}]
      </Text>
    );
  };

  return (
    // A phone's screen reader takes the sentence whole, with each citation as one of its actions.
    <View
      ref={view}
      accessible
      role="listitem"
      tabIndex={-1}
      aria-label={splitAtMarkers(text)
        .map((part) => (typeof part === "number" ? `(${nameOf(part)})` : part))
        .join("")}
      accessibilityActions={[
        { name: "activate" },
        ...citations.map(({ number }) => ({ name: String(number), label: nameOf(number) })),
      ]}
      onAccessibilityAction={({ nativeEvent }) => cite(Number(nativeEvent.actionName))}
    >
      <ThemedText
        accessible={false}
        variant="answer"
        onPress={() => cite()}
        style={leading && styles.leading}
      >
        <Text style={openNumber !== undefined && styles.tinted}>
          <Markdown markdownit={sentenceParser} rules={{ ...PLAIN_RULES, link: marker }}>
            {sentenceMarkdown(text)}
          </Markdown>
        </Text>
      </ThemedText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  leading: { fontFamily: font.readingSemibold },
  tinted: { backgroundColor: colors.brandTint },
  marker: {
    paddingHorizontal: 2,
    borderRadius: 6,
    fontFamily: font.readingSemibold,
    fontSize: 14,
    color: colors.brand,
    backgroundColor: colors.brandTint,
  },
  retractedMarker: {
    color: colors.bad,
    backgroundColor: colors.badTint,
    textDecorationLine: "line-through",
  },
  openMarker: { color: colors.onBrand, backgroundColor: colors.brand },
}));
