import type { Paper } from "../contracts/paper";
import {
  THESIS_LIMITS,
  type Place,
  type ThesisOperation,
  type ThesisRefusal,
} from "../contracts/thesis";
import type { CitationStyle } from "../references";
import { withoutRepeats, type PaperIdentity } from "./repeats";

/** The phone holds whole papers; to edit, the server reads only what tells them apart. */
export interface Collection<Held extends PaperIdentity = Paper> {
  id: string;
  name: string;
  style: CitationStyle;
  references: readonly { id: string; paper: Held | Paper }[];
}

interface Outcome<Held extends PaperIdentity> {
  /** Null when there is none, or none any more. */
  collection: Collection<Held> | null;
  refusal?: ThesisRefusal;
}

/** Names position `index` among the references that stay where they are. */
export function placeAt(others: readonly { id: string }[], index: number): Place {
  return { afterId: others[index - 1]?.id ?? null, index };
}

function inserted<Item extends { id: string }>(
  items: readonly Item[],
  arriving: readonly Item[],
  place: Place | undefined,
): Item[] {
  const neighbour = items.findIndex(({ id }) => id === place?.afterId);
  const at = neighbour >= 0 ? neighbour + 1 : (place?.index ?? items.length);
  return [...items.slice(0, at), ...arriving, ...items.slice(at)];
}

/**
 * What one edit does to its collection, for the server and for a phone that shows it ahead of time.
 * Adds merge, nothing acts on what is gone, and otherwise the edit that arrives last wins.
 */
export function applyOperation<Held extends PaperIdentity>(
  collection: Collection<Held> | null,
  operation: ThesisOperation,
  collectionCount: number,
): Outcome<Held> {
  if (!collection) {
    if (operation.type !== "create") return { collection };
    if (collectionCount >= THESIS_LIMITS.collections)
      return { collection, refusal: "too_many_collections" };
    const { collectionId: id, name } = operation;
    return { collection: { id, name, style: "vancouver", references: [] } };
  }

  const held = collection.references;
  switch (operation.type) {
    case "create":
      return { collection };
    case "delete":
      return { collection: null };
    case "rename":
      return { collection: { ...collection, name: operation.name } };
    case "style":
      return { collection: { ...collection, style: operation.style } };
    case "add": {
      const added = withoutRepeats(operation.references, held);
      if (held.length + added.length > THESIS_LIMITS.referencesPerCollection)
        return { collection, refusal: "collection_full" };
      return { collection: { ...collection, references: inserted(held, added, operation.place) } };
    }
    case "remove":
    case "move": {
      const chosen = held.filter(({ id }) => id === operation.referenceId);
      const others = held.filter(({ id }) => id !== operation.referenceId);
      const references =
        operation.type === "move" ? inserted(others, chosen, operation.place) : others;
      return { collection: { ...collection, references } };
    }
  }
}
