import {
  applyOperation,
  placeAt,
  referenceBatches,
  type CitationStyle,
  type Collection,
  type Paper,
  type Place,
  type ThesisOperation,
  type ThesisRefusal,
} from "@sustento/shared";
import type { Outbox } from "../sync/outbox";
import { shownCollections } from "./shown-collections";
import type { ThesisReplica } from "./thesis-replica";

export class ThesisLimitReached extends Error {
  readonly refusal: ThesisRefusal;

  constructor(refusal: ThesisRefusal) {
    super(refusal);
    this.refusal = refusal;
  }
}

/** Each edit resolves once it is stored on the phone, with or without a network. */
export interface ThesisEditor {
  /** Gives the new collection's id. */
  create(name: string): Promise<string>;
  rename(collectionId: string, name: string): Promise<void>;
  setStyle(collectionId: string, style: CitationStyle): Promise<void>;
  delete(collectionId: string): Promise<void>;
  add(collectionId: string, papers: readonly Paper[]): Promise<void>;
  /** Gives the way to undo it. */
  remove(collectionId: string, referenceId: string): Promise<() => Promise<void>>;
  move(collectionId: string, referenceId: string, toIndex: number): Promise<void>;
}

type Change<Operation = ThesisOperation> = Operation extends unknown
  ? Omit<Operation, "id" | "collectionId">
  : never;

export function createThesisEditor(
  { thesis, outbox }: { thesis: ThesisReplica; outbox: Outbox },
  newId: () => string,
): ThesisEditor {
  async function lookUp(id: string): Promise<{ collection: Collection | null; count: number }> {
    await Promise.all([thesis.load(), outbox.loaded]);
    const all = shownCollections(thesis.store.getState(), outbox.store.getState().edits);
    return {
      collection: all.find((collection) => collection.id === id) ?? null,
      count: all.length,
    };
  }

  /** Queues none of the changes if the server would refuse one. */
  async function queue(collectionId: string, ...changes: Change[]): Promise<void> {
    const operations = changes.map((change) => ({ ...change, id: newId(), collectionId }));
    const shown = await lookUp(collectionId);
    let { collection } = shown;
    for (const operation of operations) {
      const outcome = applyOperation(collection, operation, shown.count);
      if (outcome.refusal) throw new ThesisLimitReached(outcome.refusal);
      collection = outcome.collection;
    }
    for (const operation of operations) await outbox.add({ kind: "thesis", operation });
  }

  function add(collectionId: string, papers: readonly Paper[], place?: Place): Promise<void> {
    const changes = referenceBatches(papers, newId).map((references): Change => ({
      type: "add",
      references,
      place,
    }));
    return queue(collectionId, ...changes);
  }

  async function referencesIn(collectionId: string): Promise<Collection["references"]> {
    return (await lookUp(collectionId)).collection?.references ?? [];
  }

  return {
    add,
    rename: (collectionId, name) => queue(collectionId, { type: "rename", name }),
    setStyle: (collectionId, style) => queue(collectionId, { type: "style", style }),
    delete: (collectionId) => queue(collectionId, { type: "delete" }),
    async create(name) {
      const collectionId = newId();
      await queue(collectionId, { type: "create", name });
      return collectionId;
    },
    async remove(collectionId, referenceId) {
      const references = await referencesIn(collectionId);
      const index = references.findIndex(({ id }) => id === referenceId);
      const paper = references[index]?.paper;
      await queue(collectionId, { type: "remove", referenceId });
      // It returns as a new reference, which a late removal of the old one cannot touch.
      return () => add(collectionId, paper ? [paper] : [], placeAt(references, index));
    },
    async move(collectionId, referenceId, toIndex) {
      const others = (await referencesIn(collectionId)).filter(({ id }) => id !== referenceId);
      await queue(collectionId, { type: "move", referenceId, place: placeAt(others, toIndex) });
    },
  };
}
