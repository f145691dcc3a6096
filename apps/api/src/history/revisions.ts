import { queries, users, type Transaction } from "@sustento/db";
import { and, eq, sql } from "drizzle-orm";

/**
 * The number to stamp on a query or collection that this transaction changes; null once the user
 * is deleted. Call it first: it locks the user's row, so that one user's changes take turns and
 * commit in the order of their numbers, and a sync cursor skips none.
 */
export async function nextRevision(tx: Transaction, userId: string): Promise<number | null> {
  const [user] = await tx
    .update(users)
    .set({ revision: sql`${users.revision} + 1` })
    .where(eq(users.id, userId))
    .returning({ revision: users.revision });
  return user?.revision ?? null;
}

/** Makes the user's phones fetch the query again. Like `nextRevision`, call it first. */
export async function markQueryChanged(
  tx: Transaction,
  userId: string,
  queryId: string,
): Promise<void> {
  const revision = await nextRevision(tx, userId);
  if (revision === null) return;
  await tx
    .update(queries)
    .set({ revision })
    .where(and(eq(queries.id, queryId), eq(queries.userId, userId)));
}
