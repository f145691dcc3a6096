import type { Author } from "@sustento/shared";
import type { StoredRecord } from "../literature/record";
import type { Study } from "./topic";

export interface SampleRecord extends StoredRecord {
  finding: string;
}

const PUBLICATION_TYPES: Record<Study["kind"], string[]> = {
  guideline: ["Journal Article", "Practice Guideline"],
  meta_analysis: ["Journal Article", "Meta-Analysis"],
  systematic_review: ["Journal Article", "Systematic Review"],
  randomized_trial: ["Journal Article", "Randomized Controlled Trial"],
  clinical_trial: ["Journal Article", "Clinical Trial"],
  observational: ["Journal Article", "Observational Study"],
  case_report: ["Journal Article", "Case Reports"],
  review: ["Journal Article", "Review"],
  animal: ["Journal Article"],
  chapter: ["Review"],
  preprint: ["Preprint"],
};

const JOURNALS = [
  ["Fictional Journal of Clinical Medicine", "Fict J Clin Med"],
  ["Imaginary Annals of Public Health", "Imag Ann Public Health"],
  ["Invented Reviews in Primary Care", "Invent Rev Prim Care"],
  ["Revista Ficticia de Medicina Andina", "Rev Fict Med Andin"],
  ["Make-Believe Medical Evidence", "Make Believe Med Evid"],
] as const;

const SURNAMES = [
  ...["Ejemplo", "Sample", "Ficticio", "Madeup", "Muestra", "Apócrifo", "Notreal"],
  ...["Inventado-Supuesto", "Fictif", "de la Fábula", "Exemplo", "Ensueño", "Placeholder"],
] as const;

function pick<Item>(items: readonly [Item, ...Item[]], seed: number): Item {
  return items[seed % items.length] ?? items[0];
}

function inventAuthors(count: number, seed: number): Author[] {
  return Array.from({ length: count }, (_, index) => ({
    family: pick(SURNAMES, seed + index * 5),
    initials: pick(["A", "MJ", "L", "RC", "E", "JP", "S"], seed + index),
  }));
}

function venue({ kind, year, only, free }: Study, serial: number): Partial<StoredRecord> {
  if (kind === "preprint") return { id: `PPR${serial}`, source: "PPR", journal: "fictRxiv" };
  if (kind === "chapter") {
    const editors = inventAuthors(2, serial + 1);
    const book = { editors, publisher: "Imaginary Press", place: "Lima" };
    return { book, journal: "Fictional Handbook of Clinical Practice", inEuropePmc: false };
  }
  const [journal, journalAbbreviation] = pick<readonly [string, string]>(JOURNALS, serial);
  const firstPage = 100 + ((serial * 37) % 800);
  return {
    journal,
    journalAbbreviation,
    volume: String(year - 1985),
    issue: String(1 + (serial % 12)),
    pages: `${firstPage}-${firstPage + 9}`,
    ...(free && { pmcid: `PMC${serial}` }),
    ...(only === "europepmc" && { id: `PMC${serial}`, pmcid: `PMC${serial}`, source: "PMC" }),
  };
}

export function sampleRecord(study: Study, background: string, serial: number): SampleRecord {
  const { kind, authors } = study;
  return {
    id: String(serial),
    source: "MED",
    inEuropePmc: study.only !== "pubmed",
    // Crossref keeps the prefix 10.5555 for examples.
    doi: `10.5555/ficticio.${serial}`,
    title: `${study.title}.`,
    journal: "",
    year: study.year,
    authors: typeof authors === "string" ? [{ group: authors }] : inventAuthors(authors, serial),
    affiliation: `Fictional School of Medicine, ${study.place ?? "Toronto, Canada"}.`,
    abstract: [
      { label: "BACKGROUND", text: background },
      { label: "METHODS", text: study.methods },
      ...(study.place ? [{ label: "SETTING", text: `${study.place}.` }] : []),
      { label: "RESULTS", text: study.result },
      { label: "CONCLUSIONS", text: study.conclusion },
      { label: "NOTE", text: "This is a fictional record, written to try the software." },
    ],
    publicationTypes: PUBLICATION_TYPES[kind],
    mesh: kind === "animal" ? ["Animals", "Mice"] : ["Humans"],
    notice: study.notice,
    finding: study.finding,
    ...venue(study, serial),
  };
}
