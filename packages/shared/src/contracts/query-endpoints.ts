import { z } from "zod";
import { cleanText } from "../text";
import type { Endpoint } from "./endpoint";
import { filtersSchema, querySchema, questionSchema } from "./query";
import { afterCursor, clientId } from "./sync";

export type QueryErrorCode = "quota_exhausted" | "query_running" | "query_changed";

export const REPORT_REASONS = ["unsupported", "harmful", "irrelevant", "other"] as const;
export const REPORT_COMMENT_MAX = 1000;

const queryId = z.object({ id: clientId });

export const queryEndpoints = {
  submit: {
    method: "post",
    path: "/queries",
    summary: "Ask a question. Repeating the call with the same id returns the same query.",
    access: "user",
    input: queryId.extend({
      question: questionSchema,
      thesisMode: z.boolean().default(false),
      filters: filtersSchema.default({}),
      followUpOf: clientId.nullish(),
      /** An uncharged query that this one replaces in the history. */
      retryOf: clientId.optional(),
    }),
    reply: querySchema,
  },
  read: {
    method: "get",
    path: "/queries/:id",
    summary: "Read a query, or stream its events with `Accept: text/event-stream`.",
    access: "user",
    input: queryId,
    reply: querySchema,
  },
  remove: {
    method: "delete",
    path: "/queries/:id",
    summary: "Delete a query, cancelling it if it runs and ending its link.",
    access: "user",
    input: queryId,
    reply: z.void(),
  },
  report: {
    method: "post",
    path: "/queries/:id/report",
    summary: "Report an answer to the operator.",
    access: "user",
    input: queryId.extend({
      reason: z.enum(REPORT_REASONS),
      comment: z
        .string()
        .overwrite(cleanText)
        .max(REPORT_COMMENT_MAX, "comment_too_long")
        .default(""),
    }),
    reply: z.void(),
  },
  changes: {
    method: "get",
    path: "/history",
    summary: "Page through the queries changed or deleted after a cursor, oldest change first.",
    access: "user",
    input: afterCursor,
    reply: z.object({
      queries: z.array(querySchema),
      deletedIds: z.array(z.uuid()),
      cursor: z.int(),
      more: z.boolean(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
