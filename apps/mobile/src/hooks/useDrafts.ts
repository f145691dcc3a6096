import { useStore, type StoreApi } from "zustand";
import { draftsOf, type Drafts } from "@/services/asking/drafts";
import { useUserSpace } from "./useServices";

export function useDrafts(): StoreApi<Drafts> {
  return draftsOf(useUserSpace());
}

/** A choice that stays as the user left it, from one question and one launch to the next. */
export function useAskOption<Name extends "thesisMode" | "filters">(
  name: Name,
): [Drafts[Name], (value: Drafts[Name]) => void] {
  const drafts = useDrafts();
  return [useStore(drafts, (state) => state[name]), (value) => drafts.setState({ [name]: value })];
}
