import { randomUUID } from "node:crypto";
import { applyOperation, thesisEndpoints, type Collection, type Paper } from "@sustento/shared";
import type { MemoryBackend } from "./memory-backend";

/** Keeps collections by the shared rules. `seed` stores one as if another phone had made it. */
export function serveThesis(backend: MemoryBackend) {
  const rows = new Map<string, { collection: Collection | null; revision: number }>();
  const applied = new Set<string>();
  let revision = 0;
  const collections = () => [...rows.values()].flatMap((row) => row.collection ?? []);

  backend.on(thesisEndpoints.apply, ({ operation }) => {
    if (applied.has(operation.id)) return;
    applied.add(operation.id);
    const before = rows.get(operation.collectionId)?.collection ?? null;
    const { collection } = applyOperation(before, operation, collections().length);
    rows.set(operation.collectionId, { collection, revision: ++revision });
  });
  backend.on(thesisEndpoints.changes, ({ cursor }) => {
    const changed = [...rows].filter(([, row]) => row.revision > cursor);
    const live = changed.flatMap(([, row]) =>
      row.collection ? { ...row.collection, revision: row.revision } : [],
    );
    return {
      collections: live.map((collection) => ({
        ...collection,
        createdAt: new Date(0).toISOString(),
        referenceIds: collection.references.map(({ id }) => id),
      })),
      references: live.flatMap(({ references }) => references),
      deletedIds: changed.flatMap(([id, row]) => (row.collection ? [] : id)),
      cursor: revision,
      more: false,
    };
  });
  backend.on(thesisEndpoints.mail, () => ({ email: backend.account.email }));

  return {
    collections,
    seed(name: string, papers: Paper[]) {
      const references = papers.map((paper) => ({ id: randomUUID(), paper }));
      const collection: Collection = { id: randomUUID(), name, style: "vancouver", references };
      rows.set(collection.id, { collection, revision: ++revision });
      return collection;
    },
  };
}
