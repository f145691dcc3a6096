import { shownQuestion, type Filters, type Query } from "@sustento/shared";
import { useAsk } from "./useAsk";
import { useOnline } from "./useOnline";
import { useRelatedQueries } from "./useRelatedQueries";

interface AskAgain {
  onPress: () => void;
  busy: boolean;
  disabled: boolean;
}

/** Asks an uncharged query again with these filters; the new one takes its place. */
export function useAskAgain(query: Query, filters: Filters): AskAgain {
  const { ask, busy } = useAsk();
  const { earlier } = useRelatedQueries(query);
  const request = {
    // With the earlier question deleted, only the restatement still makes sense.
    question: earlier ? query.question : shownQuestion(query),
    followUpOf: earlier?.id ?? null,
    thesisMode: query.thesisMode,
    filters,
    retryOf: query.id,
  };
  return { onPress: () => ask(request), busy, disabled: !useOnline() };
}
