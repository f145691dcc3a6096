import { answerLinks, queries, sources, type Executor } from "@sustento/db";
import { authorName, isRunning, type Query } from "@sustento/shared";
import { eq, sql, type SQL } from "drizzle-orm";

export type QueryRow = typeof queries.$inferSelect;
export type SourceRow = Pick<typeof sources.$inferSelect, "id" | "number" | "paper">;

export const itsSources = sql<SourceRow[]>`(
  select coalesce(json_agg(json_build_object('id', s.id, 'number', s.number, 'paper', s.paper) order by s.number), '[]')
  from ${sources} s where s.query_id = ${queries}.id
)`;

export function ownQuery(userId: string, queryId: string): SQL {
  return sql`${queries.id} = ${queryId} and ${queries.userId} = ${userId}`;
}

export function toQuery(row: QueryRow, found: SourceRow[], shareId: string | null): Query {
  const answered = row.status === "answered";
  return {
    id: row.id,
    userId: row.userId,
    question: row.question,
    restatement: row.restatement,
    followUpOf: row.followUpOf,
    filters: row.filters,
    thesisMode: row.thesisMode,
    createdAt: row.createdAt.toISOString(),
    status: row.status,
    failure: row.failure,
    countedAgainstQuota: answered || isRunning(row.status),
    searchTerms: row.searchTerms,
    unavailableOrigins: row.unavailableOrigins,
    sourceIds: found.map((source) => source.id),
    sources: found.map(({ id, number, paper }) => ({
      ...paper,
      id,
      queryId: row.id,
      number,
      authors: paper.authorList.map(authorName),
    })),
    answerText: answered ? row.sentences.map((sentence) => sentence.text).join(" ") : null,
    sentences: row.sentences,
    droppedSentences: row.droppedSentences,
    shareId,
  };
}

/**
 * Whole queries, oldest change first, read in one statement. The condition may name columns of
 * `queries` and of `answerLinks`.
 */
export async function loadQueries(db: Executor, condition: SQL): Promise<Query[]> {
  const rows = await db
    .select({ row: queries, shareId: answerLinks.id, found: itsSources })
    .from(queries)
    .leftJoin(answerLinks, eq(answerLinks.queryId, queries.id))
    .where(condition)
    .orderBy(queries.revision);
  return rows.map(({ row, found, shareId }) => toQuery(row, found, shareId));
}
