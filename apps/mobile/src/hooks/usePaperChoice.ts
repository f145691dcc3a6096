import { withoutRepeats, type Collection, type Paper } from "@sustento/shared";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { playHaptic } from "@/lib/haptics";
import { showSnack } from "@/stores/snack";
import { useThesisEditor } from "./useCollections";

export interface PaperOption {
  paper: Paper & { number?: number };
  /** The collection has it already. */
  held: boolean;
  ticked: boolean;
  toggle: () => void;
}

/** A retracted paper is added only if the user ticks it. */
export function usePaperChoice<Offered extends Paper>(
  papers: readonly Offered[],
  collection: Collection | undefined,
  startsTicked: (paper: Offered) => boolean,
): { options: PaperOption[]; chosen: Paper[] } {
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const candidates = papers.map((paper) => ({ paper }));
  const fresh = new Set(withoutRepeats(candidates, collection?.references ?? []));
  const options = candidates.map((candidate): PaperOption => {
    const { paper } = candidate;
    const held = !fresh.has(candidate);
    const ticked = !held && (ticks[paper.url] ?? (startsTicked(paper) && !paper.retracted));
    const toggle = (): void => setTicks((latest) => ({ ...latest, [paper.url]: !ticked }));
    return { paper, held, ticked, toggle };
  });
  return { options, chosen: options.flatMap(({ paper, ticked }) => (ticked ? paper : [])) };
}

interface Addition {
  /** Without an id, the collection is created first. */
  to: { id?: string; name: string };
  papers: Paper[];
}

export function useAddPapers(onAdded: () => void): UseMutationResult<void, Error, Addition> {
  const { t } = useTranslation("thesis");
  const editor = useThesisEditor();
  return useMutation({
    mutationFn: async ({ to, papers }) =>
      editor.add(to.id ?? (await editor.create(to.name)), papers),
    onSuccess(_nothing, { to, papers }) {
      playHaptic("success");
      showSnack({ tone: "good", text: t("add.done", { count: papers.length, name: to.name }) });
      onAdded();
    },
  });
}
