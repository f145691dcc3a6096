import type { Author } from "@sustento/shared";

/** A publication as the literature stand-in holds it. */
export interface StoredRecord {
  /** The PMID, or Europe PMC's own id for what PubMed lacks. */
  id: string;
  /** Europe PMC's collection: MEDLINE, PubMed Central alone, or preprints. */
  source: "MED" | "PMC" | "PPR";
  /** False while Europe PMC has yet to copy the record from PubMed. */
  inEuropePmc: boolean;
  pmcid?: string;
  doi?: string;
  title: string;
  /** The journal, the book that holds a chapter, or a preprint's server. */
  journal: string;
  journalAbbreviation?: string;
  year?: number;
  volume?: string;
  issue?: string;
  pages?: string;
  book?: { editors: Author[]; publisher: string; place: string };
  authors: Author[];
  affiliation?: string;
  abstract: { label?: string; text: string }[];
  publicationTypes: string[];
  mesh: string[];
  notice?: "retraction" | "concern";
}

export function typesOf(record: StoredRecord): string[] {
  const retracted = record.notice === "retraction" ? ["Retracted Publication"] : [];
  return [...record.publicationTypes, ...retracted];
}
