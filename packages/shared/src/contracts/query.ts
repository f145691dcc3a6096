import { z } from "zod";
import { cleanText, countCharacters } from "../text";
import { originSchema, sourceSchema, studyTypeSchema } from "./paper";

export const QUESTION_LENGTH = { min: 3, max: 1000 } as const;

export const questionSchema = z
  .string()
  .overwrite(cleanText)
  .refine((text) => countCharacters(text) >= QUESTION_LENGTH.min, "question_too_short")
  .refine((text) => countCharacters(text) <= QUESTION_LENGTH.max, "question_too_long");

export const filtersSchema = z.strictObject({
  lastYears: z.literal([5, 10]).optional(),
  studyTypes: z.array(studyTypeSchema).max(studyTypeSchema.options.length).optional(),
  region: z.enum(["peru", "latin_america"]).optional(),
  openAccess: z.boolean().optional(),
});
export type Filters = z.infer<typeof filtersSchema>;

export const QUERY_STATUSES = [
  "searching",
  "drafting",
  "answered",
  "no_sources",
  "failed",
] as const;
export type QueryStatus = (typeof QUERY_STATUSES)[number];

export function isRunning(status: QueryStatus): boolean {
  return status === "searching" || status === "drafting";
}

const failureSchema = z.enum([
  "search_unavailable",
  "search_timeout",
  "model_unavailable",
  "draft_timeout",
  "check_unavailable",
  "interrupted",
]);
export type Failure = z.infer<typeof failureSchema>;

const citationSchema = z.object({
  number: z.int(),
  /** The words behind the claim: `abstract.slice(start, end)` of that source. */
  passage: z.object({ start: z.int(), end: z.int() }).nullable(),
});
export type Citation = z.infer<typeof citationSchema>;

/** `text` is plain text with `[n]` markers, and `citations` holds each of those numbers once. */
export const sentenceSchema = z.object({ text: z.string(), citations: z.array(citationSchema) });
export type Sentence = z.infer<typeof sentenceSchema>;

export const querySchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    question: z.string(),
    /** A follow-up reworded to stand alone; shown and shared in place of `question`. */
    restatement: z.string().nullable(),
    followUpOf: z.uuid().nullable(),
    filters: filtersSchema,
    thesisMode: z.boolean(),
    createdAt: z.iso.datetime(),
    status: z.enum(QUERY_STATUSES),
    failure: failureSchema.nullable(),
    countedAgainstQuota: z.boolean(),
    /** The English concepts searched for, each a list of synonyms. */
    searchTerms: z.array(z.array(z.string())),
    unavailableOrigins: z.array(originSchema),
    sourceIds: z.array(z.uuid()),
    sources: z.array(sourceSchema),
    answerText: z.string().nullable(),
    sentences: z.array(sentenceSchema),
    droppedSentences: z.int(),
    shareId: z.string().nullable(),
  })
  .meta({ id: "Query" });
export type Query = z.infer<typeof querySchema>;

export function shownQuestion(query: Pick<Query, "question" | "restatement">): string {
  return query.restatement ?? query.question;
}
