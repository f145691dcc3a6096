import { answerLinks } from "@sustento/db";
import {
  maskIdentifiers,
  shareEndpoints,
  shownQuestion,
  type SharedAnswer,
} from "@sustento/shared";
import { eq } from "drizzle-orm";
import { loadQueries } from "../queries/load";
import type { Foundation } from "../services";

/** Null alike for a revoked, deleted, unknown or malformed link. */
export async function findSharedAnswer(
  { db }: Foundation,
  id: string,
): Promise<SharedAnswer | null> {
  if (!shareEndpoints.read.input.safeParse({ id }).success) return null;
  const [query] = await loadQueries(db, eq(answerLinks.id, id));
  if (!query) return null;
  // Parsing keeps only the fields that the contract makes public.
  return shareEndpoints.read.reply.parse({
    ...query,
    question: maskIdentifiers(shownQuestion(query)),
    sentences: query.sentences.map(({ text, citations }) => ({
      text,
      citations: citations.map(({ number }) => ({ number, passage: null })),
    })),
  });
}
