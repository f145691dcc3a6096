import {
  thesisCollections,
  thesisOperations,
  thesisReferences,
  type Executor,
  type Transaction,
} from "@sustento/db";
import type { Collection, Paper, PaperIdentity, ThesisOperation } from "@sustento/shared";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { notFound } from "../lib/api-error";

export type CollectionRow = typeof thesisCollections.$inferSelect;

const { paper } = thesisReferences;
export const WHOLE_PAPER = sql<Paper>`${paper}`;
export const PAPER_IDENTITY = sql<PaperIdentity>`jsonb_build_object(
  'pmid', ${paper}->'pmid', 'doi', ${paper}->'doi', 'title', ${paper}->'title')`;

export async function findCollectionRow(
  db: Executor,
  id: string,
): Promise<CollectionRow | undefined> {
  const [row] = await db.select().from(thesisCollections).where(eq(thesisCollections.id, id));
  return row;
}

export async function readCollection<Held extends PaperIdentity>(
  db: Executor,
  { id, name, style, referenceIds }: CollectionRow,
  held: SQL<Held>,
): Promise<Collection<Held>> {
  const rows: { id: string; paper: Held }[] = await db
    .select({ id: thesisReferences.id, paper: held })
    .from(thesisReferences)
    .where(eq(thesisReferences.collectionId, id));
  const byId = new Map(rows.map((reference) => [reference.id, reference]));
  return { id, name, style, references: referenceIds.flatMap((each) => byId.get(each) ?? []) };
}

interface Edit {
  userId: string;
  revision: number;
  operation: ThesisOperation;
  before: CollectionRow | undefined;
}

/** Writes the difference between the stored collection and what an operation made of it. */
export async function saveCollection(
  tx: Transaction,
  { id, name, style, references }: Collection<PaperIdentity>,
  { userId, revision, operation, before }: Edit,
): Promise<void> {
  const fields = { name, style, revision, referenceIds: references.map((each) => each.id) };
  const { rowCount } = await tx
    .insert(thesisCollections)
    .values({ id, userId, ...fields })
    .onConflictDoUpdate({
      target: thesisCollections.id,
      set: fields,
      setWhere: eq(thesisCollections.userId, userId),
    });
  // Another user may have taken the id since it was checked.
  if (!rowCount) throw notFound();

  const had = new Set(before?.referenceIds);
  const has = new Set(fields.referenceIds);
  const added = (operation.type === "add" ? operation.references : [])
    .filter((reference) => has.has(reference.id) && !had.has(reference.id))
    .map((reference) => ({ ...reference, collectionId: id, revision }));
  const removed = [...had].filter((referenceId) => !has.has(referenceId));
  if (added.length > 0) await tx.insert(thesisReferences).values(added).onConflictDoNothing();
  if (removed.length > 0) {
    await tx
      .delete(thesisReferences)
      .where(and(eq(thesisReferences.collectionId, id), inArray(thesisReferences.id, removed)));
  }
}

/** Leaves only the id behind, which from now on absorbs every operation, new or repeated. */
export async function eraseCollection(
  tx: Transaction,
  { id, userId }: CollectionRow,
  revision: number,
): Promise<void> {
  await tx
    .update(thesisCollections)
    .set({ deleted: true, name: "", referenceIds: [], revision })
    .where(eq(thesisCollections.id, id));
  await tx.delete(thesisReferences).where(eq(thesisReferences.collectionId, id));
  await tx
    .delete(thesisOperations)
    .where(and(eq(thesisOperations.userId, userId), eq(thesisOperations.collectionId, id)));
}
