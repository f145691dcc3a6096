import { z } from "zod";

export const ORIGINS = ["pubmed", "europepmc"] as const;
export const originSchema = z.enum(ORIGINS);
export type Origin = z.infer<typeof originSchema>;

export const studyTypeSchema = z.enum([
  "guideline",
  "meta_analysis",
  "systematic_review",
  "randomized_trial",
  "clinical_trial",
  "observational",
  "case_report",
  "review",
]);
export type StudyType = z.infer<typeof studyTypeSchema>;

const authorSchema = z.union([
  z.object({ family: z.string(), initials: z.string(), suffix: z.string().optional() }),
  z.object({ group: z.string() }),
]);
export type Author = z.infer<typeof authorSchema>;

/** A publication as either database describes it. All text is plain, never markup. */
export const paperSchema = z.object({
  origin: originSchema,
  url: z.url({ protocol: /^https$/ }),
  title: z.string(),
  /** The journal, the book that holds a chapter, or a preprint's server. Empty when unknown. */
  journal: z.string(),
  journalAbbreviation: z.string().nullable(),
  year: z.int().nullable(),
  volume: z.string().nullable(),
  issue: z.string().nullable(),
  pages: z.string().nullable(),
  articleNumber: z.string().nullable(),
  pmid: z.string().nullable(),
  pmcid: z.string().nullable(),
  doi: z.string().nullable(),
  authorList: z.array(authorSchema),
  /** Set for books and chapters; a whole book has the same title in both places. */
  book: z
    .object({
      title: z.string(),
      editors: z.array(authorSchema),
      publisher: z.string().nullable(),
      place: z.string().nullable(),
    })
    .nullable(),
  /** One section a line; a labelled one reads `LABEL: text`, the label in capitals. */
  abstract: z.string().nullable(),
  studyType: studyTypeSchema.nullable(),
  openAccess: z.boolean(),
  preprint: z.boolean(),
  animalStudy: z.boolean(),
  expressionOfConcern: z.boolean(),
  retracted: z.boolean(),
});
export type Paper = z.infer<typeof paperSchema>;

/** A paper in its place among one query's sources. */
export const sourceSchema = paperSchema
  .extend({ id: z.uuid(), queryId: z.uuid(), number: z.int(), authors: z.array(z.string()) })
  .meta({ id: "Source" });
export type Source = z.infer<typeof sourceSchema>;
