import type { Author, Paper } from "@sustento/shared";
import { LiteratureError } from "../literature-error";
import type { LiteratureRecord } from "../literature-source";
import { joinSections } from "../records/abstract";
import { classify } from "../records/classify";
import { firstYear, plainText } from "../records/plain-text";
import { readEach } from "../records/read-each";
import { readJson } from "../request";
import { replySchema, resultSchema, type Result } from "./result-schema";

const HEADING =
  /<(?:h[1-6]|title)>((?:[^<]|<\/?(?:i|b|su[bp]|italic|bold)>){0,200})<\/(?:h[1-6]|title)>/i;
const FREE_TO_READ = new Set<string | null>(["OA", "F"]);

function readAbstract(markup: string): string | null {
  // Headings and their texts alternate; the text before the first heading has none.
  const parts = ["", ...markup.split(HEADING)].map(plainText);
  return joinSections(
    parts.flatMap((label, at) => (at % 2 === 0 ? [{ label, text: parts[at + 1] ?? "" }] : [])),
  );
}

function readAuthor(author: Result["authorList"][number]): Author[] {
  const { collectiveName, fullName, lastName, initials } = author;
  if (collectiveName) return [{ group: collectiveName }];
  if (!lastName) return fullName ? [{ family: fullName, initials: "" }] : [];
  const suffix = fullName?.match(/ (Jr|Sr|\d(?:st|nd|rd|th))$/)?.[1];
  return [{ family: lastName, initials: initials ?? "", ...(suffix && { suffix }) }];
}

function readBook({ bookOrReportDetails: details, bookid, title }: Result): Paper["book"] {
  const bookTitle = details?.comprisingTitle ?? (bookid && title);
  if (!bookTitle) return null;
  // The place follows the publisher: "StatPearls Publishing, Treasure Island (FL)".
  const [publisher, place] = details?.publisher?.split(/, (?=[^,]+ \([A-Z]{2}\)$)/) ?? [];
  return { title: bookTitle, editors: [], publisher: publisher ?? null, place: place ?? null };
}

function readResult(result: Result): LiteratureRecord {
  const { source, journalInfo, pubYear, firstPublicationDate } = result;
  const journal = journalInfo?.journal;
  const book = readBook(result);
  const fromPreprintServer = source === "PPR";
  const server = fromPreprintServer ? result.bookOrReportDetails?.publisher : null;
  return classify(
    {
      origin: "europepmc",
      url: `https://europepmc.org/article/${source}/${encodeURIComponent(result.id)}`,
      title: result.title ?? "",
      journal: journal?.title ?? book?.title ?? server ?? "",
      journalAbbreviation: journal?.isoabbreviation ?? journal?.medlineAbbreviation ?? null,
      // A chapter's `pubYear` is the year its book began.
      year:
        firstYear(book && firstPublicationDate) ??
        firstYear(pubYear) ??
        firstYear(firstPublicationDate),
      volume: journalInfo?.volume ?? null,
      issue: journalInfo?.issue ?? null,
      pages: result.pageInfo === "Not Available" ? null : result.pageInfo,
      articleNumber: null,
      pmid: result.pmid,
      pmcid: result.pmcid,
      doi: result.doi,
      authorList: result.authorList.flatMap(readAuthor),
      book,
      abstract: readAbstract(result.abstractText ?? ""),
      openAccess:
        result.isOpenAccess === "Y" ||
        result.fullTextUrlList.some(({ availabilityCode }) => FREE_TO_READ.has(availabilityCode)),
    },
    {
      kind: source === "PAT" ? "patent" : book ? "book" : "article",
      publicationTypes: result.pubTypeList,
      meshTerms: result.meshHeadingList.flatMap(({ descriptorName }) => descriptorName ?? []),
      links: result.commentCorrectionList.flatMap(({ type }) => type ?? []),
      fromPreprintServer,
    },
  );
}

export function readEuropePmcRecords(body: string): LiteratureRecord[] {
  const { hitCount, resultList } = readJson(body, replySchema);
  if (hitCount > 0 && resultList.result.length === 0) throw new LiteratureError("bad_reply");
  return readEach(resultList.result, (result) => readResult(resultSchema.parse(result)));
}
