import type { Filters, Origin, Paper } from "@sustento/shared";
import type { PaperId } from "./paper-id";

export const SEARCH_SIZE = 10;

export interface LiteratureSearch {
  /** Plain English terms. A record must match one synonym of every concept. */
  concepts: string[][];
  filters: Filters;
  /** It fails rather than queue among other questions' first searches. */
  givesWay?: boolean;
}

export interface LiteratureRecord {
  paper: Paper;
  kind: "article" | "book" | "patent";
  /** Set when the record is itself a notice about another paper. */
  notice: "retraction" | "erratum" | "concern" | null;
  publicationTypes: string[];
  meshTerms: string[];
}

/** Every method rejects when the database fails; an empty list always means "nothing matched". */
export interface LiteratureSource {
  /** The ten most relevant records, best first. */
  search(search: LiteratureSearch, signal: AbortSignal): Promise<LiteratureRecord[]>;
  /** The records of up to 200 identifiers, in any order, retracted ones included. */
  find(ids: PaperId[], signal: AbortSignal): Promise<LiteratureRecord[]>;
  /** As `find`, but only those retracted or under concern. It gives way to live questions. */
  findFlagged(ids: PaperId[], signal: AbortSignal): Promise<LiteratureRecord[]>;
}

export type Literature = Record<Origin, LiteratureSource>;
