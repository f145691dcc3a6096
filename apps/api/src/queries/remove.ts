import { deletedQueries, queries, type Transaction } from "@sustento/db";
import { isRunning } from "@sustento/shared";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import { nextRevision } from "../history/revisions";
import { notFound, unauthorized } from "../lib/api-error";
import { wake } from "../lib/wakeups";
import { settleCharge } from "../quota/charges";
import type { Runtime } from "../services";
import { releaseAbandonedQuery } from "./abandoned";
import { cancelTopic, progressTopic, running } from "./running";

async function removeOne(
  tx: Transaction,
  userId: string,
  ...conditions: SQL[]
): Promise<"removed" | "cancelled" | "absent"> {
  const revision = await nextRevision(tx, userId);
  if (revision === null) throw unauthorized();
  const [query] = await tx
    .delete(queries)
    .where(and(eq(queries.userId, userId), ...conditions))
    .returning({ id: queries.id, status: queries.status, sentences: queries.sentences });
  if (!query) return "absent";
  await tx
    .insert(deletedQueries)
    .values({ id: query.id, userId, revision })
    .returning({ streams: wake(progressTopic(query.id)), job: wake(cancelTopic(query.id)) });
  if (!isRunning(query.status)) return "removed";
  // Once a sentence is out the query counts, or reading and then deleting would be free.
  await settleCharge(tx, query.id, query.sentences.length > 0 ? "charged" : "cancelled");
  return "cancelled";
}

/** Deleting twice succeeds twice, since phones replay their offline edits. */
export async function removeQuery(
  runtime: Runtime,
  userId: string,
  queryId: string,
): Promise<void> {
  const { db, metrics } = runtime;
  await releaseAbandonedQuery(runtime, userId);
  const outcome = await db.transaction((tx) => removeOne(tx, userId, eq(queries.id, queryId)));
  if (outcome === "cancelled") metrics.outcomes.inc({ outcome });
  if (outcome !== "absent") return;
  const ownTombstone = and(eq(deletedQueries.id, queryId), eq(deletedQueries.userId, userId));
  if ((await db.$count(deletedQueries, ownTombstone)) === 0) throw notFound();
}

/** Makes room for a retry. An answer that was paid for is never replaced. */
export async function removeUncharged(
  tx: Transaction,
  userId: string,
  queryId: string,
): Promise<void> {
  const uncharged = inArray(queries.status, ["failed", "no_sources"]);
  await removeOne(tx, userId, eq(queries.id, queryId), uncharged);
}

/** For deleting an account: stops its job and streams at commit, and settles the reservation. */
export async function cancelRunningQuery(tx: Transaction, userId: string): Promise<void> {
  await removeOne(tx, userId, running);
}
