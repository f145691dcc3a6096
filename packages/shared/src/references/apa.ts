import { apaAuthors, apaEditors } from "./apa-names";
import { doiLink, onlineAddress } from "./doi";
import { journalName, titleCase } from "./journal-name";
import { articleNumber, fullPages, isElectronicLocator } from "./pages";
import {
  bookTitle,
  oneLine,
  recordKind,
  withoutFullStop,
  type Field,
  type RecordKind,
  type ReferenceRecord,
} from "./record";
import { italic, joined, sentences, type Part, type Span } from "./spans";

const SUPPLEMENT = /,? ?\(?\bsup(?:p?lemento?|p?l|p)?(?![a-z])[._ ]*([^()]*)\)?/i;

/** `6 Suppl 3` becomes `6` and `Suppl. 3`. */
function splitSupplement(field: Field): [number: string, supplement: string] {
  const text = oneLine(field);
  const match = SUPPLEMENT.exec(text);
  return match ? [text.slice(0, match.index), `Suppl. ${match[1] ?? ""}`.trim()] : [text, ""];
}

function volumeAndIssue(record: ReferenceRecord): Part {
  const [volume, volumeSupplement] = splitSupplement(record.volume);
  const [issue, issueSupplement] = splitSupplement(record.issue);
  const detail = [issue, issueSupplement || volumeSupplement].filter(Boolean).join(", ");
  return joined("", italic(volume), detail && `(${detail})`);
}

function dashedPages(record: ReferenceRecord): string {
  return fullPages(record.pages).replace(/-/g, "–");
}

function pagesOrArticle(record: ReferenceRecord): string {
  const pages = dashedPages(record);
  const number = articleNumber(record);
  if (number && (!pages || oneLine(record.pages) === number)) return `Article ${number}`;
  return isElectronicLocator(pages) ? `Article ${pages}` : pages;
}

/** `In M. P. Adam & J. Feldman (Eds.), GeneReviews (pp. 1–9)` */
function holdingBook(record: ReferenceRecord): Part {
  const pages = dashedPages(record);
  const editors = apaEditors(record.book?.editors ?? [], "source");
  return joined(
    " ",
    "In",
    joined(", ", editors, italic(bookTitle(record))),
    pages && `(${/[–,]/.test(pages) ? "pp." : "p."} ${pages})`,
  );
}

/** A publisher who is also the author is named once. */
function publisher(record: ReferenceRecord): string {
  const name = oneLine(record.book?.publisher);
  return name === apaAuthors(record.authors) ? "" : name;
}

function titleAndSource(record: ReferenceRecord, kind: RecordKind): [title: Part, source: Part] {
  const title = oneLine(record.title);
  switch (kind) {
    case "article": {
      const journal = italic(titleCase(journalName(record)));
      return [title, joined(", ", journal, volumeAndIssue(record), pagesOrArticle(record))];
    }
    case "preprint":
      return [joined(" ", italic(withoutFullStop(title)), "[Preprint]"), journalName(record)];
    case "chapter":
      return [title, sentences(holdingBook(record), publisher(record))];
    case "book":
      return [italic(bookTitle(record)), publisher(record)];
  }
}

/** After the APA's Publication Manual, 7th edition. `yearLetter` is the `a` of `2020a`. */
export function apa(record: ReferenceRecord, yearLetter: string): Span[] {
  const kind = recordKind(record);
  const editors = kind === "book" ? apaEditors(record.book?.editors ?? [], "author") : "";
  const authors = apaAuthors(record.authors) || editors;
  const date = record.year ? `(${record.year}${yearLetter})` : "";
  const [title, source] = titleAndSource(record, kind);
  return joined(
    " ",
    authors ? sentences(authors, date, title, source) : sentences(title, date, source),
    kind === "article" ? doiLink(record.doi) : onlineAddress(record),
    record.retracted ? "(Retracted)" : "",
  );
}
