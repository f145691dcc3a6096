import { thesisCollections, thesisReferences, type Transaction } from "@sustento/db";
import { THESIS_LIMITS } from "@sustento/shared";
import { eq, sum } from "drizzle-orm";

/** Phones send the records, so counting them is no bound on their size. */
export async function storageIsFull(tx: Transaction, userId: string): Promise<boolean> {
  const [held] = await tx
    .select({ bytes: sum(thesisReferences.bytes) })
    .from(thesisReferences)
    .innerJoin(thesisCollections, eq(thesisCollections.id, thesisReferences.collectionId))
    .where(eq(thesisCollections.userId, userId));
  return Number(held?.bytes) >= THESIS_LIMITS.megabytesPerAccount * 1_000_000;
}
