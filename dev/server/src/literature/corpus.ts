import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import type { Author } from "@sustento/shared";
import { z } from "zod";
import type { StoredRecord } from "./record";

const LABEL = "[A-Z]{3}[A-Z ,/&()-]{0,60}";
const BEFORE_LABEL = new RegExp(`(?<=[.)])\\s(?=${LABEL}: )`);
const LABELLED = new RegExp(`^(${LABEL}): (.+)$`, "s");

const lineSchema = z.object({
  pmid: z.string(),
  title: z.string(),
  abstract: z.string(),
  journal: z.string().nullish(),
  year: z.int().nullish(),
  doi: z.string().nullish(),
  authors: z.array(z.string()).nullish(),
  publicationTypes: z.array(z.string()).nullish(),
  mesh: z.array(z.string()).nullish(),
});

function toAuthor(name: string): Author {
  const [, family, initials] = /^(.+) (\p{Lu}{1,4})$/u.exec(name) ?? [];
  return family && initials ? { family, initials } : { group: name };
}

function toSection(line: string): StoredRecord["abstract"][number] {
  const [, label, text = line] = LABELLED.exec(line) ?? [];
  return { label, text };
}

function toRecord(line: string): StoredRecord {
  const entry = lineSchema.parse(JSON.parse(line));
  return {
    id: entry.pmid,
    source: "MED",
    inEuropePmc: true,
    doi: entry.doi ?? undefined,
    title: entry.title,
    journal: entry.journal ?? "",
    year: entry.year ?? undefined,
    authors: (entry.authors ?? []).map(toAuthor),
    abstract: entry.abstract.split(BEFORE_LABEL).map(toSection),
    publicationTypes: entry.publicationTypes ?? ["Journal Article"],
    mesh: entry.mesh ?? [],
  };
}

/** Reads PubMed records from JSON Lines, gzipped when the name ends in `.gz`. */
export async function readCorpus(file: string): Promise<StoredRecord[]> {
  const bytes = await readFile(file);
  const text = (file.endsWith(".gz") ? gunzipSync(bytes) : bytes).toString();
  return text.split("\n").filter(Boolean).map(toRecord);
}
