import { thesisCollections, thesisReferences, type Transaction } from "@sustento/db";
import { and, eq } from "drizzle-orm";

/** Has the user's phones fetch these references again. `revision` comes from `nextRevision`. */
export async function markReferencesChanged(
  tx: Transaction,
  references: readonly { id: string; collectionId: string }[],
  revision: number,
): Promise<void> {
  for (const { id, collectionId } of references) {
    await tx
      .update(thesisReferences)
      .set({ revision })
      .where(and(eq(thesisReferences.collectionId, collectionId), eq(thesisReferences.id, id)));
    await tx
      .update(thesisCollections)
      .set({ revision })
      .where(eq(thesisCollections.id, collectionId));
  }
}
