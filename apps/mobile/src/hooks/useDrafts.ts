import { useStore, type StoreApi } from "zustand";
import { draftsOf, draftText, withDraftText, type Drafts } from "@/services/asking/drafts";
import { useUserSpace } from "./useServices";

export function useDrafts(): StoreApi<Drafts> {
  return draftsOf(useUserSpace());
}

/** The text typed on Ask, or as a follow-up to a query. */
export function useDraftText(followUpOf: string | null): {
  value: string;
  onChangeText: (text: string) => void;
} {
  const drafts = useDrafts();
  return {
    value: useStore(drafts, (state) => draftText(state, followUpOf)),
    onChangeText: (text) => drafts.setState((state) => withDraftText(state, followUpOf, text)),
  };
}

/** A choice that stays as the user left it, from one question and one launch to the next. */
export function useAskOption<Name extends "thesisMode" | "filters">(
  name: Name,
): [Drafts[Name], (value: Drafts[Name]) => void] {
  const drafts = useDrafts();
  return [useStore(drafts, (state) => state[name]), (value) => drafts.setState({ [name]: value })];
}
