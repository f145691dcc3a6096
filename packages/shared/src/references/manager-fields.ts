import type { Author } from "../contracts/paper";
import { bareDoi } from "./doi";
import { journalName, titleCase } from "./journal-name";
import { articleNumber, fullPages } from "./pages";
import {
  bookTitle,
  oneLine,
  recordKind,
  withoutFullStop,
  type RecordKind,
  type ReferenceRecord,
} from "./record";

type TextField =
  | "title"
  | "holder"
  | "abbreviation"
  | "year"
  | "volume"
  | "issue"
  | "pages"
  | "publisher"
  | "place"
  | "doi"
  | "pmid"
  | "url"
  | "note";

export type ManagerFields = Record<TextField, string> & {
  kind: RecordKind;
  authors: readonly Author[];
  editors: readonly Author[];
};

/** A record as reference managers keep it: one clean value a field, empty when missing. */
export function managerFields(record: ReferenceRecord): ManagerFields {
  const kind = recordKind(record);
  const title = kind === "book" ? bookTitle(record) : withoutFullStop(oneLine(record.title));
  const journal = titleCase(journalName(record));
  return {
    kind,
    authors: record.authors,
    editors: record.book?.editors ?? [],
    // As publishers mark it. Most styles print no notes, and every style prints the title.
    title: record.retracted && !/^retracted\b/i.test(title) ? `RETRACTED: ${title}` : title,
    holder: { article: journal, preprint: journal, chapter: bookTitle(record), book: "" }[kind],
    abbreviation: kind === "article" ? oneLine(record.journalAbbreviation) : "",
    year: String(record.year ?? ""),
    volume: oneLine(record.volume),
    issue: oneLine(record.issue),
    pages: fullPages(record.pages) || articleNumber(record),
    publisher: oneLine(record.book?.publisher),
    place: oneLine(record.book?.place),
    doi: bareDoi(record.doi),
    pmid: oneLine(record.pmid),
    url: oneLine(record.url),
    note: kind === "preprint" ? "Preprint" : "",
  };
}
