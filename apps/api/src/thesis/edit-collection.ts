import { thesisCollections, thesisOperations, type Transaction } from "@sustento/db";
import {
  applyOperation,
  THESIS_LIMITS,
  type ThesisOperation,
  type ServerRefusal,
} from "@sustento/shared";
import { and, eq, not } from "drizzle-orm";
import { nextRevision } from "../history/revisions";
import { t } from "../i18n";
import { ApiError, notFound, unauthorized } from "../lib/api-error";
import { spend, type RateLimit } from "../lib/rate-limit";
import type { Foundation } from "../services";
import {
  eraseCollection,
  findCollectionRow,
  PAPER_IDENTITY,
  readCollection,
  saveCollection,
} from "./collection-rows";
import { storageIsFull } from "./storage-limit";

const EDITS: RateLimit = { name: "thesis-edits", points: 600, seconds: 60 };

async function applyOnce(
  tx: Transaction,
  userId: string,
  operation: ThesisOperation,
): Promise<ServerRefusal | null> {
  const { id, collectionId } = operation;
  const revision = await nextRevision(tx, userId);
  if (revision === null) throw unauthorized();

  const [earlier] = await tx
    .select({ refusal: thesisOperations.refusal })
    .from(thesisOperations)
    .where(
      and(
        eq(thesisOperations.userId, userId),
        eq(thesisOperations.collectionId, collectionId),
        eq(thesisOperations.id, id),
      ),
    );
  if (earlier) return earlier.refusal;

  const before = await findCollectionRow(tx, collectionId);
  if (before ? before.userId !== userId : operation.type !== "create") throw notFound();
  if (before?.deleted) return null;

  const live = and(eq(thesisCollections.userId, userId), not(thesisCollections.deleted));
  const { collection, refusal: foreseen = null } = applyOperation(
    before ? await readCollection(tx, before, PAPER_IDENTITY) : null,
    operation,
    await tx.$count(thesisCollections, live),
  );
  const noRoom = operation.type === "add" && (await storageIsFull(tx, userId));
  const refusal = noRoom ? "storage_full" : foreseen;
  await tx.insert(thesisOperations).values({ userId, collectionId, id, refusal });
  if (refusal) return refusal;

  if (collection) await saveCollection(tx, collection, { userId, revision, operation, before });
  else if (before) await eraseCollection(tx, before, revision);
  return null;
}

export async function editCollection(
  services: Foundation,
  userId: string,
  operation: ThesisOperation,
): Promise<void> {
  await spend(services, EDITS, userId);
  // A refusal commits too: taken on a later try, the operation would land after those that followed it.
  const refusal = await services.db.transaction((tx) => applyOnce(tx, userId, operation));
  if (refusal) throw new ApiError(409, refusal, t(`thesis:errors.${refusal}`, THESIS_LIMITS));
}
