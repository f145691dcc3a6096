import { apa } from "./apa";
import { inApaOrder } from "./apa-order";
import type { ReferenceRecord } from "./record";
import { plainText, type Span } from "./spans";
import { vancouver } from "./vancouver";

export const CITATION_STYLES = ["vancouver", "apa7"] as const;
export type CitationStyle = (typeof CITATION_STYLES)[number];

/** A record in its place in a list. It is not yet formatted, so a preview pays only for what shows. */
export interface BibliographyEntry<Item extends ReferenceRecord = ReferenceRecord> {
  record: Item;
  /** `12.` in Vancouver; APA has none. */
  label: string;
  yearLetter: string;
}

export function referenceSpans(
  record: ReferenceRecord,
  style: CitationStyle,
  yearLetter = "",
): Span[] {
  return style === "apa7" ? apa(record, yearLetter) : vancouver(record);
}

/** One reference as plain text, with no list number. */
export function referenceText(record: ReferenceRecord, style: CitationStyle): string {
  return plainText(referenceSpans(record, style));
}

/** Vancouver numbers the records in the order given; APA sorts them. */
export function bibliography<Item extends ReferenceRecord>(
  records: readonly Item[],
  style: CitationStyle,
): BibliographyEntry<Item>[] {
  if (style === "apa7") return inApaOrder(records).map((entry) => ({ ...entry, label: "" }));
  return records.map((record, index) => ({ record, label: `${index + 1}.`, yearLetter: "" }));
}
