import type { Span } from "./spans";

export interface Paragraph {
  label: string;
  spans: Span[];
}

// Lengths are in twentieths of a point: an A4 page with margins of one inch.
const PREAMBLE =
  "{\\rtf1\\ansi\\ansicpg1252\\uc1\\deff0{\\fonttbl{\\f0\\froman Times New Roman;}}" +
  "\\paperw11906\\paperh16838\\margl1440\\margr1440\\margt1440\\margb1440";
const HANGING = "\\pard\\plain\\f0\\fs24\\li720\\fi-720\\tx720";
const SPACING = { single: "\\sa180", double: "\\sl480\\slmult1" };

/** RTF counts in signed UTF-16 units, so a letter outside the basic plane goes as its two halves. */
function escaped(text: string): string {
  return text
    .replace(/[\\{}]/g, "\\$&")
    .replace(/[^ -~]/g, (unit) => `\\u${(unit.charCodeAt(0) << 16) >> 16}\\'3f`);
}

export function rtfDocument(
  paragraphs: readonly Paragraph[],
  spacing: keyof typeof SPACING,
): string {
  const lines = paragraphs.map(({ label, spans }) => {
    const runs = spans.map(({ text, italic }) =>
      italic ? `{\\i ${escaped(text)}}` : escaped(text),
    );
    return `${HANGING}${SPACING[spacing]} ${label && `${label}\\tab `}${runs.join("")}\\par`;
  });
  return [PREAMBLE, ...lines, "}"].join("\n");
}
