import { authorName } from "@sustento/shared";
import { typesOf, type StoredRecord } from "./record";

const NOTICE_LINKS = { retraction: "Retraction in", concern: "Expression of concern in" };

function heading(label: string | undefined): string {
  return label ? `<h4>${label.charAt(0)}${label.slice(1).toLowerCase()}</h4>` : "";
}

function venue(record: StoredRecord): object {
  const { journal, volume, issue, year: yearOfPublication } = record;
  if (record.source === "PPR") {
    return { bookOrReportDetails: { publisher: journal, yearOfPublication } };
  }
  const names = { title: journal, isoabbreviation: record.journalAbbreviation };
  return { journalInfo: { volume, issue, yearOfPublication, journal: names } };
}

/** One entry of `resultList.result`, as `resultType=core` gives it. */
export function europePmcResult(record: StoredRecord): object {
  const { id, source, pmcid, notice } = record;
  return {
    id,
    source,
    pmid: source === "MED" ? id : undefined,
    pmcid,
    doi: record.doi?.toLowerCase(),
    title: record.title,
    authorList: {
      author: record.authors.map((author) =>
        "group" in author
          ? { collectiveName: author.group }
          : { fullName: authorName(author), lastName: author.family, initials: author.initials },
      ),
    },
    affiliation: record.affiliation,
    ...venue(record),
    pubYear: record.year?.toString(),
    pageInfo: record.pages,
    abstractText:
      record.abstract.map(({ label, text }) => heading(label) + text).join("") || undefined,
    pubTypeList: { pubType: typesOf(record) },
    meshHeadingList: { meshHeading: record.mesh.map((descriptorName) => ({ descriptorName })) },
    commentCorrectionList: notice && { commentCorrection: [{ type: NOTICE_LINKS[notice] }] },
    isOpenAccess: pmcid || source === "PPR" ? "Y" : "N",
  };
}
