import type { Paper } from "@sustento/shared";

export interface PaperId {
  kind: "pmid" | "pmcid" | "doi";
  value: string;
}

// A DOI may hold any printable ASCII but what would end its quotes or act as a wildcard in a query.
const SHAPES = {
  pmid: /^[1-9]\d{0,8}$/,
  pmcid: /^PMC\d{1,9}$/,
  doi: /^10\.\d{4,9}\/(?:(?!["\\*])[!-~]){1,200}$/,
};

/** The identifier in its usual case, safe to write into a query; null when it is malformed. */
export function toPaperId(kind: string, written: string): PaperId | null {
  if (kind !== "pmid" && kind !== "pmcid" && kind !== "doi") return null;
  const value = kind === "doi" ? written.toLowerCase() : written.toUpperCase();
  return SHAPES[kind].test(value) ? { kind, value } : null;
}

export function paperIdKey({ kind, value }: PaperId): string {
  return `${kind}:${value}`;
}

export function identifies({ kind, value }: PaperId, paper: Paper): boolean {
  return paper[kind]?.toLowerCase() === value.toLowerCase();
}

/** A letter and its reply, or a record entered twice, can share one DOI. */
export const MAX_RECORDS_PER_ID = 3;

/** Both databases match identifiers loosely, so what comes back is checked against what was asked. */
export function onlyThoseOf<T extends { paper: Paper }>(ids: PaperId[], records: T[]): T[] {
  return records.filter(({ paper }) => ids.some((id) => identifies(id, paper)));
}
