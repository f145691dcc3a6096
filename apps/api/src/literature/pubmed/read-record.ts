import type { XmlElement } from "@rgrove/parse-xml";
import type { Author, Paper } from "@sustento/shared";
import { LiteratureError } from "../literature-error";
import type { LiteratureRecord } from "../literature-source";
import { joinSections } from "../records/abstract";
import { classify } from "../records/classify";
import { firstYear, plainText } from "../records/plain-text";
import { all, first, having, isValid, textAt, textOf, textsAt } from "./xml";

type Part = XmlElement | undefined;
type Identity = Pick<Paper, "origin" | "url" | "pmid" | "pmcid" | "doi">;

function readIdentity(citation: Part, ids: XmlElement[], locations: XmlElement[]): Identity {
  const pmid = textAt(citation, "PMID");
  if (!pmid || !/^\d+$/.test(pmid)) throw new LiteratureError("bad_reply");
  return {
    origin: "pubmed",
    url: `https://pubmed.ncbi.nlm.nih.gov/${pmid}/`,
    pmid,
    pmcid: textOf(having(ids, "IdType", "pmc")),
    doi: textOf(having(ids, "IdType", "doi")) ?? textOf(having(locations, "EIdType", "doi")),
  };
}

function readAuthors(list: Part): Author[] {
  return all(list, "Author").flatMap((author): Author[] => {
    if (!isValid(author.attributes)) return [];
    const group = textAt(author, "CollectiveName");
    if (group) return [{ group }];
    const family = textAt(author, "LastName");
    const suffix = textAt(author, "Suffix");
    const initials = textAt(author, "Initials") ?? "";
    return family ? [{ family, initials, ...(suffix && { suffix }) }] : [];
  });
}

function readAbstract(holder: Part): string | null {
  return joinSections(
    all(holder, "Abstract/AbstractText").map((section) => ({
      label: plainText(section.attributes.Label ?? ""),
      text: textOf(section) ?? "",
    })),
  );
}

function readYear(date: Part): number | null {
  return firstYear(textAt(date, "Year") ?? textAt(date, "MedlineDate"));
}

/** A paper gets its PMCID on deposit, which can be a year before anyone may read it there. */
function isEmbargoed(record: XmlElement, now: Date): boolean {
  const release = having(
    all(record, "PubmedData/History/PubMedPubDate"),
    "PubStatus",
    "pmc-release",
  );
  const part = (name: string): number => Number(textAt(release, name) ?? 1);
  return !!release && Date.UTC(part("Year"), part("Month") - 1, part("Day")) > now.getTime();
}

export function readArticle(record: XmlElement, now: Date): LiteratureRecord {
  const citation = first(record, "MedlineCitation");
  const article = first(citation, "Article");
  const issue = first(article, "Journal/JournalIssue");
  const locations = all(article, "ELocationID");
  const ids = all(record, "PubmedData/ArticleIdList/ArticleId");
  const identity = readIdentity(citation, ids, locations);
  const pages = textAt(article, "Pagination/MedlinePgn");
  const links = all(citation, "CommentsCorrectionsList/CommentsCorrections");
  return classify(
    {
      ...identity,
      title: textAt(article, "ArticleTitle") ?? textAt(article, "VernacularTitle") ?? "",
      journal: textAt(article, "Journal/Title") ?? "",
      journalAbbreviation:
        textAt(article, "Journal/ISOAbbreviation") ??
        textAt(citation, "MedlineJournalInfo/MedlineTA"),
      year: readYear(first(issue, "PubDate")),
      volume: textAt(issue, "Volume"),
      issue: textAt(issue, "Issue"),
      pages,
      articleNumber: pages ? null : textOf(having(locations, "EIdType", "pii")),
      authorList: readAuthors(first(article, "AuthorList")),
      book: null,
      abstract: readAbstract(article),
      openAccess: identity.pmcid !== null && !isEmbargoed(record, now),
    },
    {
      kind: "article",
      publicationTypes: textsAt(article, "PublicationTypeList/PublicationType"),
      meshTerms: textsAt(citation, "MeshHeadingList/MeshHeading/DescriptorName"),
      links: links.flatMap((link) => link.attributes.RefType ?? []),
    },
  );
}

export function readBook(record: XmlElement): LiteratureRecord {
  const chapter = first(record, "BookDocument");
  const book = first(chapter, "Book");
  const bookTitle = textAt(book, "BookTitle") ?? "";
  const people = [...all(chapter, "AuthorList"), ...all(book, "AuthorList")];
  const ids = [chapter, first(record, "PubmedBookData")].flatMap((holder) =>
    all(holder, "ArticleIdList/ArticleId"),
  );
  return classify(
    {
      ...readIdentity(chapter, ids, []),
      title: textAt(chapter, "ArticleTitle") ?? textAt(chapter, "VernacularTitle") ?? bookTitle,
      journal: bookTitle,
      journalAbbreviation: null,
      // A living book keeps the year it began, however new the chapter is.
      year:
        readYear(first(chapter, "DateRevised")) ??
        readYear(first(chapter, "ContributionDate")) ??
        readYear(first(book, "PubDate")),
      volume: textAt(book, "Volume"),
      issue: null,
      pages: textAt(chapter, "Pagination/MedlinePgn"),
      articleNumber: null,
      authorList: readAuthors(people.find((list) => list.attributes.Type !== "editors")),
      book: {
        title: bookTitle,
        editors: readAuthors(having(people, "Type", "editors")),
        publisher: textAt(book, "Publisher/PublisherName"),
        place: textAt(book, "Publisher/PublisherLocation"),
      },
      abstract: readAbstract(chapter),
      // PubMed lists only books that are free on NCBI's Bookshelf.
      openAccess: true,
    },
    {
      kind: "book",
      publicationTypes: textsAt(chapter, "PublicationType"),
      meshTerms: [],
      links: [],
    },
  );
}
