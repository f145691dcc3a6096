import { thesisCollections, thesisReferences, type Transaction } from "@sustento/db";
import { and, eq } from "drizzle-orm";

/** Has the user's phones fetch this reference again. `revision` comes from `nextRevision`. */
export async function markReferenceChanged(
  tx: Transaction,
  { id, collectionId }: { id: string; collectionId: string },
  revision: number,
): Promise<void> {
  await tx
    .update(thesisReferences)
    .set({ revision })
    .where(and(eq(thesisReferences.collectionId, collectionId), eq(thesisReferences.id, id)));
  await tx
    .update(thesisCollections)
    .set({ revision })
    .where(eq(thesisCollections.id, collectionId));
}
