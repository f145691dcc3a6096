import type { Author } from "../contracts/paper";
import { authorName } from "../papers";
import { onlineAddress } from "./doi";
import { journalName } from "./journal-name";
import { articleNumber, shortPages } from "./pages";
import { bookTitle, oneLine, recordKind, type RecordKind, type ReferenceRecord } from "./record";
import { joined, sentences, type Part, type Span } from "./spans";

const AUTHORS_SHOWN = 6;

function names(authors: readonly Author[]): string {
  const shown = authors.slice(0, AUTHORS_SHOWN).map((author, index) => {
    const previous = authors[index - 1];
    const name = oneLine(authorName(author));
    if (!previous) return name;
    return "group" in author || "group" in previous ? `; ${name}` : `, ${name}`;
  });
  return shown.join("") + (authors.length > AUTHORS_SHOWN ? ", et al." : "");
}

function editors({ book }: ReferenceRecord): string {
  if (!book?.editors.length) return "";
  return `${names(book.editors)}, ${book.editors.length > 1 ? "editors" : "editor"}`;
}

function yearOf({ year }: ReferenceRecord): string {
  return year ? String(year) : "";
}

function abbreviation(record: ReferenceRecord): string {
  return oneLine(record.journalAbbreviation?.replace(/\./g, ""));
}

/** `2020;43(2):7-19` */
function placeInJournal(record: ReferenceRecord): Part {
  const issue = oneLine(record.issue);
  const number = oneLine(record.volume) + (issue && `(${issue})`);
  const pages = shortPages(record.pages) || articleNumber(record);
  return joined(":", joined(";", yearOf(record), number), pages);
}

/** `StatPearls [Internet]. Treasure Island (FL): StatPearls Publishing; 2024.` */
function book(record: ReferenceRecord): Part {
  const imprint = joined(": ", oneLine(record.book?.place), oneLine(record.book?.publisher));
  return sentences(
    joined(" ", bookTitle(record), onlineAddress(record) && "[Internet]"),
    joined("; ", imprint, yearOf(record)),
  );
}

function elements(record: ReferenceRecord, kind: RecordKind): Part[] {
  const authors = names(record.authors);
  const title = oneLine(record.title);
  switch (kind) {
    case "article": {
      const journal = abbreviation(record) || oneLine(record.journal);
      return [authors, title, journal, placeInJournal(record)];
    }
    case "preprint": {
      const server = abbreviation(record) || journalName(record);
      return [authors, title, joined(" ", server, "[Preprint]"), yearOf(record)];
    }
    case "chapter": {
      const pages = shortPages(record.pages);
      const holder = joined(" ", "In:", sentences(editors(record), book(record)));
      return [authors, title, holder, pages && `p. ${pages}`];
    }
    case "book":
      return [authors || editors(record), book(record)];
  }
}

/** After the National Library of Medicine's Citing Medicine. */
export function vancouver(record: ReferenceRecord): Span[] {
  const kind = recordKind(record);
  const address = kind === "article" ? "" : onlineAddress(record);
  return joined(
    " ",
    sentences(...elements(record, kind)),
    address && `Available from: ${address}`,
    record.retracted ? "[Retracted]" : "",
  );
}
