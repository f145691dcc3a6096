import { z } from "zod";
import { CITATION_STYLES } from "../references";
import { cleanText, countCharacters } from "../text";
import type { Endpoint } from "./endpoint";
import { paperSchema } from "./paper";
import { afterCursor, clientId as id } from "./sync";

export const THESIS_LIMITS = {
  collections: 50,
  referencesPerCollection: 1000,
  referencesPerOperation: 50,
  /** Of JSON. At three bytes each at most, an operation stays under the API's body limit. */
  charactersPerOperation: 160_000,
  /** Of a title, DOI and PMID together, which each edit reads for the whole collection. */
  identityLength: 4000,
  /** About 10,000 usual records. An export or a mail holds them in memory. */
  megabytesPerAccount: 30,
  nameLength: 80,
} as const;

export const THESIS_REFUSALS = ["too_many_collections", "collection_full"] as const;
export type ThesisRefusal = (typeof THESIS_REFUSALS)[number];
/** A phone cannot foresee the last. */
export const SERVER_REFUSALS = [...THESIS_REFUSALS, "storage_full"] as const;
export type ServerRefusal = (typeof SERVER_REFUSALS)[number];
export type ThesisErrorCode = ServerRefusal | "collection_empty";

export const collectionNameSchema = z
  .string()
  .overwrite((name) => cleanText(name).replace(/\s+/g, " "))
  .min(1, "name_required")
  .refine((name) => countCharacters(name) <= THESIS_LIMITS.nameLength, "name_too_long");

const style = z.enum(CITATION_STYLES);

const referenceSchema = z.object({ id, paper: paperSchema }).meta({ id: "ThesisReference" });
export type ThesisReference = z.infer<typeof referenceSchema>;

/** After a neighbour, or at `index` when there is none or another phone removed it. */
const placeSchema = z.object({ afterId: id.nullable(), index: z.int().nonnegative() });
export type Place = z.infer<typeof placeSchema>;

const addedReferences = z
  .array(
    referenceSchema.refine(
      ({ paper }) =>
        [paper.title, paper.doi, paper.pmid].join("").length <= THESIS_LIMITS.identityLength,
    ),
  )
  .min(1)
  .max(THESIS_LIMITS.referencesPerOperation)
  .refine((added) => JSON.stringify(added).length <= THESIS_LIMITS.charactersPerOperation);

const target = z.object({ id, collectionId: id });
const operationSchema = z.discriminatedUnion("type", [
  target.extend({ type: z.literal("create"), name: collectionNameSchema }),
  target.extend({ type: z.literal("rename"), name: collectionNameSchema }),
  target.extend({ type: z.literal("style"), style }),
  target.extend({ type: z.literal("delete") }),
  /** At the end, unless it undoes a removal and so names its old place. */
  target.extend({
    type: z.literal("add"),
    references: addedReferences,
    place: placeSchema.optional(),
  }),
  target.extend({ type: z.literal("remove"), referenceId: id }),
  target.extend({ type: z.literal("move"), referenceId: id, place: placeSchema }),
]);
export type ThesisOperation = z.infer<typeof operationSchema>;

/** A collection without its papers. A reference's position is its place in `referenceIds`. */
const outlineSchema = z
  .object({
    id,
    name: z.string(),
    style,
    createdAt: z.iso.datetime(),
    revision: z.int(),
    referenceIds: z.array(id),
  })
  .meta({ id: "ThesisCollection" });
export type CollectionOutline = z.infer<typeof outlineSchema>;

export const thesisEndpoints = {
  apply: {
    method: "post",
    path: "/thesis/operations",
    summary: "Edit a collection. An operation takes effect once, however often it is sent.",
    access: "user",
    input: z.object({ operation: operationSchema }),
    reply: z.void(),
  },
  changes: {
    method: "get",
    path: "/thesis",
    summary: "Page through the collections and references changed or deleted after a cursor.",
    access: "user",
    input: afterCursor,
    reply: z.object({
      collections: z.array(outlineSchema),
      /** Only those that are new or whose paper changed, never later than their collection. */
      references: z.array(referenceSchema),
      deletedIds: z.array(id),
      cursor: z.int(),
      more: z.boolean(),
    }),
  },
  mail: {
    method: "post",
    path: "/thesis/collections/:id/mail",
    summary: "Mail a collection's RTF, RIS and BibTeX files to the account's own address.",
    access: "user",
    input: z.object({ id }),
    reply: z.object({ email: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
