import type { Author } from "@sustento/shared";
import { typesOf, type StoredRecord } from "./record";

const NOTICE_LINKS = { retraction: "RetractionIn", concern: "ExpressionOfConcernIn" };

function escape(text: string | number): string {
  return String(text).replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A list holds finished elements, anything else is text, and no content makes no element. */
function element(
  name: string,
  content: string | number | string[] | undefined,
  attributes: Record<string, string | undefined> = {},
): string {
  const inner = Array.isArray(content) ? content.join("") : escape(content ?? "");
  const pairs = Object.entries(attributes).map(([key, value]) =>
    value ? ` ${key}="${escape(value)}"` : "",
  );
  return inner && `<${name}${pairs.join("")}>${inner}</${name}>`;
}

function people(authors: Author[], affiliation?: string): string[] {
  return authors.map((author) =>
    element("Author", [
      ...("group" in author
        ? [element("CollectiveName", author.group)]
        : [element("LastName", author.family), element("Initials", author.initials)]),
      element("AffiliationInfo", [element("Affiliation", affiliation)]),
    ]),
  );
}

function abstract(record: StoredRecord): string {
  return element(
    "Abstract",
    record.abstract.map(({ label, text }) => element("AbstractText", text, { Label: label })),
  );
}

function identifiers({ id, doi, pmcid }: StoredRecord): string {
  return element("ArticleIdList", [
    element("ArticleId", id, { IdType: "pubmed" }),
    element("ArticleId", doi, { IdType: "doi" }),
    element("ArticleId", pmcid, { IdType: "pmc" }),
  ]);
}

function types(record: StoredRecord): string[] {
  return typesOf(record).map((type) => element("PublicationType", type));
}

function journal(record: StoredRecord): string {
  return element("Journal", [
    element("JournalIssue", [
      element("Volume", record.volume),
      element("Issue", record.issue),
      element("PubDate", [element("Year", record.year)]),
    ]),
    element("Title", record.journal),
    element("ISOAbbreviation", record.journalAbbreviation),
  ]);
}

function notices({ notice, journal }: StoredRecord): string {
  if (!notice) return "";
  return element("CommentsCorrectionsList", [
    element("CommentsCorrections", [element("RefSource", journal)], {
      RefType: NOTICE_LINKS[notice],
    }),
  ]);
}

function article(record: StoredRecord): string {
  return element("PubmedArticle", [
    element("MedlineCitation", [
      element("PMID", record.id),
      element("Article", [
        journal(record),
        element("ArticleTitle", record.title),
        element("Pagination", [element("MedlinePgn", record.pages)]),
        abstract(record),
        element("AuthorList", people(record.authors, record.affiliation)),
        element("PublicationTypeList", types(record)),
      ]),
      notices(record),
      element(
        "MeshHeadingList",
        record.mesh.map((name) => element("MeshHeading", [element("DescriptorName", name)])),
      ),
    ]),
    element("PubmedData", [identifiers(record)]),
  ]);
}

function chapter(record: StoredRecord, book: NonNullable<StoredRecord["book"]>): string {
  return element("PubmedBookArticle", [
    element("BookDocument", [
      element("PMID", record.id),
      element("Book", [
        element("Publisher", [
          element("PublisherName", book.publisher),
          element("PublisherLocation", book.place),
        ]),
        element("BookTitle", record.journal),
        element("PubDate", [element("Year", record.year)]),
        element("AuthorList", people(book.editors), { Type: "editors" }),
      ]),
      element("ArticleTitle", record.title),
      element("AuthorList", people(record.authors, record.affiliation), { Type: "authors" }),
      ...types(record),
      abstract(record),
    ]),
    element("PubmedBookData", [identifiers(record)]),
  ]);
}

export function pubMedXml(records: StoredRecord[]): string {
  const entries = records.map((record) =>
    record.book ? chapter(record, record.book) : article(record),
  );
  return `<?xml version="1.0" ?>\n<PubmedArticleSet>${entries.join("\n")}</PubmedArticleSet>`;
}
