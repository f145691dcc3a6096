import { foldText } from "../text";
import { bibliography, referenceSpans, type CitationStyle } from "./bibliography";
import { bibtexFile } from "./bibtex";
import type { ReferenceRecord } from "./record";
import { risFile } from "./ris";
import { rtfDocument, type Paragraph } from "./rtf";
import { plainText } from "./spans";

export const EXPORT_FORMATS = ["rtf", "ris", "bib"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ReferenceList {
  name: string;
  style: CitationStyle;
  records: readonly ReferenceRecord[];
}

const NAME_LENGTH = 60;

function paragraphs({ records, style }: ReferenceList): Paragraph[] {
  return bibliography(records, style).map(({ record, label, yearLetter }) => ({
    label,
    spans: referenceSpans(record, style, yearLetter),
  }));
}

const FORMATS: Record<ExportFormat, { mimeType: string; write: (list: ReferenceList) => string }> =
  {
    rtf: {
      mimeType: "application/rtf",
      write: (list) => rtfDocument(paragraphs(list), list.style === "apa7" ? "double" : "single"),
    },
    ris: {
      mimeType: "application/x-research-info-systems",
      write: (list) => risFile(list.records),
    },
    bib: { mimeType: "application/x-bibtex", write: (list) => bibtexFile(list.records) },
  };

/** Plain letters, digits and hyphens, which every file system and mail client takes. */
function fileStem(name: string): string {
  const words =
    foldText(name)
      .slice(0, NAME_LENGTH)
      .match(/[a-z\d]+/g) ?? [];
  return ["referencias", ...words].join("-");
}

/** The list exactly as it is previewed. */
export function listText(list: ReferenceList): string {
  return paragraphs(list)
    .map(({ label, spans }) => (label && `${label} `) + plainText(spans))
    .join("\n\n");
}

export function listFile(
  list: ReferenceList,
  format: ExportFormat,
): { name: string; mimeType: string; content: string } {
  const { mimeType, write } = FORMATS[format];
  return { name: `${fileStem(list.name)}.${format}`, mimeType, content: write(list) };
}
