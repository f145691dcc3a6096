import { z } from "zod";
import type { Endpoint } from "./endpoint";
import { sourceSchema } from "./paper";
import { querySchema } from "./query";

export type ShareErrorCode = "not_answered" | "share_unavailable";

/** All that a link exposes: no owner, no ids and no abstracts, which may be under copyright. */
const sharedAnswerSchema = querySchema
  .pick({
    question: true,
    createdAt: true,
    filters: true,
    searchTerms: true,
    unavailableOrigins: true,
    sentences: true,
    droppedSentences: true,
  })
  .extend({ sources: z.array(sourceSchema.omit({ id: true, queryId: true, abstract: true })) });
export type SharedAnswer = z.infer<typeof sharedAnswerSchema>;

const shareId = z.object({ id: z.string().regex(/^[0-9A-Za-z]{12}$/) });
const shareLink = shareId.extend({ url: z.url() });

export const shareEndpoints = {
  create: {
    method: "post",
    path: "/shares",
    summary: "Get the live link of an answered query, making one if it has none.",
    access: "user",
    input: z.object({ queryId: z.uuid() }),
    reply: shareLink,
  },
  list: {
    method: "get",
    path: "/shares",
    summary: "List the live links, newest first.",
    access: "user",
    input: z.object({}),
    reply: z.object({
      shares: z.array(
        shareLink.extend({ queryId: z.uuid(), question: z.string(), createdAt: z.iso.datetime() }),
      ),
    }),
  },
  revoke: {
    method: "delete",
    path: "/shares/:id",
    summary: "Revoke a link.",
    access: "user",
    input: shareId,
    reply: z.void(),
  },
  read: {
    method: "get",
    path: "/shares/:id",
    summary: "Read a shared answer.",
    access: "public",
    input: shareId,
    reply: sharedAnswerSchema,
  },
} as const satisfies Record<string, Endpoint>;
