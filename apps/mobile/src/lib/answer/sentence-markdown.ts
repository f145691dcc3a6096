import { splitAtMarkers } from "@sustento/shared";
import { MarkdownIt } from "react-native-markdown-display";

/** Knows links and escapes and nothing else: no images, HTML, emphasis or typographic swaps. */
export const sentenceParser = MarkdownIt("zero").enable(["link", "escape"]);

/** Markdown in which the only links are the sentence's citation markers. */
export function sentenceMarkdown(sentence: string): string {
  // A no-break space keeps a marker on the line of the word before it.
  return splitAtMarkers(sentence.replace(/[ \t\r\n]+/g, " ").replace(/ (?=\[\d+\])/g, "\u00A0"))
    .map((part) =>
      typeof part === "number" ? `[${part}](${part})` : part.replace(/[\\[\]]/g, "\\$&"),
    )
    .join("");
}
