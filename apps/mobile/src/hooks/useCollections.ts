import type { Collection } from "@sustento/shared";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { pendingOperations, shownCollections } from "@/services/thesis/shown-collections";
import { createThesisEditor, type ThesisEditor } from "@/services/thesis/thesis-editor";
import { useOnline } from "./useOnline";
import { useUserSpace } from "./useServices";

export type SyncStatus = "synced" | "syncing" | "pending";

interface Collections {
  /** `ready` once the list can be believed, even if it is empty. */
  state: "loading" | "failed" | "ready";
  /** The last changed first. */
  collections: Collection[];
  syncStatus: (collectionId: string) => SyncStatus;
  refresh: () => Promise<void>;
}

export function useCollections(): Collections {
  const { thesis, outbox, sync } = useUserSpace();
  const copy = useStore(thesis.store);
  const edits = useStore(outbox.store, (state) => state.edits);
  const syncFailed = useStore(sync.store, (state) => !!state.error && !state.running);
  const stuck = !useOnline() || syncFailed;
  const collections = useMemo(() => shownCollections(copy, edits), [copy, edits]);
  const edited = new Set(pendingOperations(copy, edits).map((edit) => edit.collectionId));
  useEffect(() => void thesis.load(), [thesis]);

  function state(): Collections["state"] {
    if (!copy.collections) return "loading";
    if (copy.bookmark || collections.length > 0) return "ready";
    return stuck ? "failed" : "loading";
  }

  function syncStatus(collectionId: string): SyncStatus {
    if (!edited.has(collectionId)) return "synced";
    return stuck ? "pending" : "syncing";
  }

  return { state: state(), collections, syncStatus, refresh: sync.run };
}

export function useThesisEditor(): ThesisEditor {
  const space = useUserSpace();
  return useMemo(() => createThesisEditor(space, randomUUID), [space]);
}
