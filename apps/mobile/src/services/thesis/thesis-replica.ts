import {
  thesisEndpoints,
  type Collection,
  type ReplyOf,
  type ThesisOperation,
} from "@sustento/shared";
import { createStore, type StoreApi } from "zustand";
import type { UserApi } from "../user-api";
import { ignoreFullStore, type UserStorage } from "../user-storage";
import { createStoredCopy, type Bookmark, type ThesisCopy } from "./stored-copy";

type Page = ReplyOf<typeof thesisEndpoints.changes>;

export interface ThesisState {
  /** The last changed first; null until the stored copy is read. */
  collections: Collection[] | null;
  bookmark: Bookmark | null;
}

/** The phone's copy of the user's collections, as the server last told them. */
export interface ThesisReplica {
  store: StoreApi<ThesisState>;
  /** The papers are read when a screen first wants them, so that they cost a launch nothing. */
  load(): Promise<unknown>;
  send(operation: ThesisOperation): Promise<void>;
  pull(): Promise<void>;
}

function stateOf({ outlines, papers, bookmark }: ThesisCopy): ThesisState {
  const collections = [...outlines.values()]
    .sort((a, b) => b.revision - a.revision)
    .map(({ id, name, style, referenceIds }) => {
      const references = referenceIds.flatMap((referenceId) => {
        const paper = papers.get(referenceId);
        return paper ? { id: referenceId, paper } : [];
      });
      return { id, name, style, references };
    });
  return { collections, bookmark };
}

function withPages(copy: ThesisCopy, pages: Page[], bookmark: Bookmark): ThesisCopy {
  const outlines = new Map(copy.outlines);
  const papers = new Map(copy.papers);
  for (const page of pages) {
    for (const { id, paper } of page.references) papers.set(id, paper);
    for (const outline of page.collections) outlines.set(outline.id, outline);
    for (const id of page.deletedIds) outlines.delete(id);
  }
  const listed = new Set([...outlines.values()].flatMap((outline) => outline.referenceIds));
  return { outlines, papers: new Map([...papers].filter(([id]) => listed.has(id))), bookmark };
}

export function createThesisReplica(parts: { api: UserApi; storage: UserStorage }): ThesisReplica {
  const { api } = parts;
  const stored = createStoredCopy(parts.storage);
  const store = createStore<ThesisState>(() => ({ collections: null, bookmark: null }));
  const sent = new Set<string>();
  let current: Promise<ThesisCopy> | undefined;

  function show(copy: ThesisCopy): ThesisCopy {
    store.setState(stateOf(copy));
    return copy;
  }

  const load = (): Promise<ThesisCopy> => (current ??= stored.read().then(show));

  return {
    store,
    load,
    async send(operation) {
      if (!sent.has(operation.id)) await api.call(thesisEndpoints.apply, { operation });
      sent.add(operation.id);
    },
    async pull() {
      const heldOperations = [...sent];
      const bookmark = store.getState().bookmark ?? (await stored.readBookmark());
      const pages: Page[] = [];
      let cursor = bookmark?.cursor ?? 0;
      for (let more = true; more;) {
        const page = await api.call(thesisEndpoints.changes, { cursor });
        pages.push(page);
        ({ cursor, more } = page);
      }
      if (cursor === bookmark?.cursor) return;

      // All pages at once: only together are they sure to hold every operation sent.
      const copy = show(withPages(await load(), pages, { cursor, heldOperations }));
      current = Promise.resolve(copy);
      await stored.write(copy).catch(ignoreFullStore);
    },
  };
}
