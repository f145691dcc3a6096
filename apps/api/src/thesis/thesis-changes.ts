import { thesisCollections, thesisReferences, type Database, type Transaction } from "@sustento/db";
import type { ReplyOf, thesisEndpoints } from "@sustento/shared";
import { and, eq, gt, inArray, lte } from "drizzle-orm";

type Changes = ReplyOf<typeof thesisEndpoints.changes>;

const REFERENCES_PER_PAGE = 100;

async function readPage(tx: Transaction, userId: string, cursor: number): Promise<Changes> {
  const changed = await tx
    .select()
    .from(thesisCollections)
    .where(and(eq(thesisCollections.userId, userId), gt(thesisCollections.revision, cursor)))
    .orderBy(thesisCollections.revision);
  const latest = changed.at(-1)?.revision;
  if (!latest) return { collections: [], references: [], deletedIds: [], cursor, more: false };

  const liveIds = changed.flatMap(({ id, deleted }) => (deleted ? [] : id));
  const unseen = and(
    inArray(thesisReferences.collectionId, liveIds),
    gt(thesisReferences.revision, cursor),
  );
  // References that share a revision share a page, or the cursor would pass over some.
  const [lastOnPage] = await tx
    .select({ revision: thesisReferences.revision })
    .from(thesisReferences)
    .where(unseen)
    .orderBy(thesisReferences.revision)
    .offset(REFERENCES_PER_PAGE - 1)
    .limit(1);
  const upTo = lastOnPage?.revision ?? latest;
  const due = changed.filter(({ revision }) => revision <= upTo);

  return {
    collections: due
      .filter(({ deleted }) => !deleted)
      .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    references: await tx
      .select({ id: thesisReferences.id, paper: thesisReferences.paper })
      .from(thesisReferences)
      .where(and(unseen, lte(thesisReferences.revision, upTo))),
    deletedIds: due.flatMap(({ id, deleted }) => (deleted ? id : [])),
    cursor: upTo,
    more: upTo < latest,
  };
}

/** Read from one snapshot, so that no collection names a reference that the phone never gets. */
export function thesisChanges(db: Database, userId: string, cursor: number): Promise<Changes> {
  return db.transaction((tx) => readPage(tx, userId, cursor), {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });
}
