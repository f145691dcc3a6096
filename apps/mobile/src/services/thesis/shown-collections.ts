import { applyOperation, type Collection, type ThesisOperation } from "@sustento/shared";
import type { Edit } from "../sync/outbox";
import type { ThesisState } from "./thesis-replica";

/** The outbox's operations that the phone's copy does not hold yet. */
export function pendingOperations(
  { bookmark }: ThesisState,
  edits: readonly Edit[],
): ThesisOperation[] {
  const held = new Set(bookmark?.heldOperations);
  return edits.flatMap((edit) =>
    edit.kind === "thesis" && !held.has(edit.operation.id) ? edit.operation : [],
  );
}

/** The copy with pending edits laid over it, the last changed first. */
export function shownCollections(state: ThesisState, edits: readonly Edit[]): Collection[] {
  return pendingOperations(state, edits).reduce((collections, operation) => {
    const before = collections.find(({ id }) => id === operation.collectionId) ?? null;
    const others = collections.filter((other) => other !== before);
    const { collection } = applyOperation(before, operation, collections.length);
    return collection ? [collection, ...others] : others;
  }, state.collections ?? []);
}
