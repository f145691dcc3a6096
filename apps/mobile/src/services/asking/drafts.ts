import type { Filters } from "@sustento/shared";
import { createStore, type StoreApi } from "zustand";
import { persist, type StorageValue } from "zustand/middleware";
import { DRAFT_PREFIX, type UserSpace } from "../user-space";
import type { UserStorage } from "../user-storage";

/** What the user has typed or chosen, and the server has not yet confirmed. */
export interface Drafts {
  question: string;
  thesisMode: boolean;
  filters: Filters;
  /** By the id of the query that each one follows. */
  followUps: Record<string, string>;
  /** A submit that got no reply. Sending the same request again reuses its id. */
  attempt: { id: string; request: string } | null;
}

const BLANK: Drafts = {
  question: "",
  thesisMode: false,
  filters: {},
  followUps: {},
  attempt: null,
};

function createDrafts(storage: UserStorage): StoreApi<Drafts> {
  return createStore<Drafts>()(
    persist(() => BLANK, {
      name: `${DRAFT_PREFIX}questions`,
      storage: {
        getItem: (key) => storage.read<StorageValue<Drafts>>(key),
        // On a full phone the text stays on screen, and the next keystroke tries again.
        setItem: (key, value) => storage.write([[key, value]]).catch(() => undefined),
        removeItem: (key) => storage.remove([key]),
      },
    }),
  );
}

const bySpace = new WeakMap<UserSpace, StoreApi<Drafts>>();

export function draftsOf(space: UserSpace): StoreApi<Drafts> {
  const drafts = bySpace.get(space) ?? createDrafts(space.storage);
  bySpace.set(space, drafts);
  return drafts;
}

export function draftText(drafts: Drafts, followUpOf: string | null): string {
  return followUpOf ? (drafts.followUps[followUpOf] ?? "") : drafts.question;
}

export function withDraftText(drafts: Drafts, followUpOf: string | null, text: string): Drafts {
  if (!followUpOf) return { ...drafts, question: text };
  const { [followUpOf]: _earlier, ...others } = drafts.followUps;
  return { ...drafts, followUps: text ? { ...others, [followUpOf]: text } : others };
}
