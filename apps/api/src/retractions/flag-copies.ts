import {
  queries,
  sources,
  thesisCollections,
  thesisReferences,
  type Database,
  type Transaction,
} from "@sustento/db";
import type { Paper } from "@sustento/shared";
import { and, eq, sql } from "drizzle-orm";
import { markQueryChanged, nextRevision } from "../history/revisions";
import { markReferenceChanged } from "../thesis/mark-changed";

const COPIES_AT_A_TIME = 500;

interface Copy {
  id: string;
  holderId: string;
  userId: string;
}

/** Where papers are kept. `markChanged` locks the user and has their phones fetch the copy again. */
const SHELVES = [
  {
    copies: sources,
    holders: queries,
    holderId: sources.queryId,
    markChanged: (tx: Transaction, { userId, holderId }: Copy) =>
      markQueryChanged(tx, userId, holderId),
  },
  {
    copies: thesisReferences,
    holders: thesisCollections,
    holderId: thesisReferences.collectionId,
    async markChanged(tx: Transaction, { id, userId, holderId }: Copy) {
      const revision = await nextRevision(tx, userId);
      if (revision === null) return;
      await markReferenceChanged(tx, { id, collectionId: holderId }, revision);
    },
  },
];

/** Marks every stored copy of a paper. A mark is only ever added, and a marked copy is left alone. */
export async function flagCopies(db: Database, watchKey: string, paper: Paper): Promise<void> {
  const marks = sql`${JSON.stringify({
    ...(paper.retracted && { retracted: true }),
    ...(paper.expressionOfConcern && { expressionOfConcern: true }),
  })}::jsonb`;

  for (const { copies, holders, holderId, markChanged } of SHELVES) {
    let unmarked: Copy[];
    do {
      unmarked = await db
        .select({ id: copies.id, holderId, userId: holders.userId })
        .from(copies)
        .innerJoin(holders, eq(holders.id, holderId))
        .where(and(eq(copies.watchKey, watchKey), sql`not ${copies.paper} @> ${marks}`))
        .limit(COPIES_AT_A_TIME);
      // A transaction for each copy keeps one user locked at a time, and briefly.
      for (const copy of unmarked) {
        await db.transaction(async (tx) => {
          await markChanged(tx, copy);
          await tx
            .update(copies)
            .set({ paper: sql`${copies.paper} || ${marks}` })
            .where(and(eq(copies.id, copy.id), eq(holderId, copy.holderId)));
        });
      }
    } while (unmarked.length === COPIES_AT_A_TIME);
  }
}
