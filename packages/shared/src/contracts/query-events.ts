import { z } from "zod";
import { querySchema, sentenceSchema, type Query } from "./query";

/** The server-sent events of `GET /queries/:id`. Their ids count from 1 without gaps. */
export const queryEventSchema = z.discriminatedUnion("event", [
  z.object({ event: z.literal("status"), data: querySchema.pick({ status: true }) }),
  z.object({
    event: z.literal("sources"),
    data: querySchema.pick({
      sources: true,
      searchTerms: true,
      unavailableOrigins: true,
      restatement: true,
    }),
  }),
  z.object({ event: z.literal("sentence"), data: sentenceSchema }),
  z.object({
    event: z.literal("done"),
    data: querySchema.pick({
      status: true,
      failure: true,
      countedAgainstQuota: true,
      answerText: true,
      droppedSentences: true,
    }),
  }),
]);
export type QueryEvent = z.infer<typeof queryEventSchema>;

export function applyQueryEvent(query: Query, { event, data }: QueryEvent): Query {
  switch (event) {
    case "status":
      return { ...query, ...data };
    case "sources":
      return { ...query, ...data, sourceIds: data.sources.map((source) => source.id) };
    case "sentence":
      return { ...query, sentences: [...query.sentences, data] };
    case "done":
      // A broken draft is withdrawn whole: the missing part may have been the caveat.
      return { ...query, ...data, sentences: data.status === "answered" ? query.sentences : [] };
  }
}
