import { isDeepStrictEqual } from "node:util";
import { queries, type Transaction } from "@sustento/db";
import {
  shownQuestion,
  type ParsedInputOf,
  type Query,
  type queryEndpoints,
} from "@sustento/shared";
import { nextRevision } from "../history/revisions";
import { t } from "../i18n";
import { ApiError, notFound, unauthorized } from "../lib/api-error";
import { reserveCharge, wasEverSubmitted } from "../quota/charges";
import type { Runtime } from "../services";
import { releaseAbandonedQuery } from "./abandoned";
import { admitQuery, busy } from "./admit";
import { enqueueAnswer } from "./answer-job";
import { loadQueries, ownQuery, toQuery } from "./load";
import { removeUncharged } from "./remove";
import { isSaturated } from "./saturation";

type Submission = ParsedInputOf<typeof queryEndpoints.submit>;

function asksTheSame(query: Query, submission: Submission): boolean {
  return (
    query.question === submission.question &&
    query.thesisMode === submission.thesisMode &&
    query.followUpOf === (submission.followUpOf ?? null) &&
    isDeepStrictEqual(query.filters, submission.filters)
  );
}

/** A deleted query never comes back, and someone else's looks the same. */
async function repeatOf(tx: Transaction, userId: string, submission: Submission): Promise<Query> {
  const [query] = await loadQueries(tx, ownQuery(userId, submission.id));
  if (!query) throw notFound();
  if (asksTheSame(query, submission)) return query;
  throw new ApiError(422, "query_changed", t("queries:errors.query_changed"));
}

async function questionOf(tx: Transaction, userId: string, queryId: string): Promise<string> {
  const [earlier] = await tx
    .select({ question: queries.question, restatement: queries.restatement })
    .from(queries)
    .where(ownQuery(userId, queryId));
  if (!earlier) throw new ApiError(404, "not_found", t("queries:errors.earlier_query_gone"));
  return shownQuestion(earlier);
}

/** Reserves the quota, stores the query and queues its job, or does none of them. */
export async function submitQuery(
  runtime: Runtime,
  userId: string,
  submission: Submission,
): Promise<Query> {
  const { retryOf, ...asked } = submission;
  const arrivedAt = runtime.clock.now();
  await releaseAbandonedQuery(runtime, userId);
  return runtime.db.transaction(async (tx) => {
    const revision = await nextRevision(tx, userId);
    if (revision === null) throw unauthorized();

    if (await wasEverSubmitted(tx, asked.id)) return repeatOf(tx, userId, submission);

    if (isSaturated(runtime, arrivedAt)) throw busy();
    await admitQuery(tx, runtime.settings, userId);
    const earlierQuestion = asked.followUpOf && (await questionOf(tx, userId, asked.followUpOf));
    const [row] = await tx
      .insert(queries)
      .values({ ...asked, userId, earlierQuestion, revision })
      .onConflictDoNothing({ target: queries.id })
      .returning();
    // Another user may have taken the id since it was checked.
    if (!row || !(await reserveCharge(tx, userId, row.id))) throw notFound();
    if (retryOf) await removeUncharged(tx, userId, retryOf);
    await enqueueAnswer(tx, row.id);
    return toQuery(row, [], null);
  });
}
