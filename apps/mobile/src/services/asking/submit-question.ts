import { cleanText, queryEndpoints, type Query } from "@sustento/shared";
import { hashKey } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { isFinalRefusal } from "../backend";
import { cacheKeys } from "../cache-keys";
import type { UserSpace } from "../user-space";
import { draftsOf, draftText, withDraftText } from "./drafts";

export interface QuestionRequest extends Pick<
  Query,
  "question" | "thesisMode" | "filters" | "followUpOf"
> {
  retryOf?: string;
}

/** Starts a query. Until the server replies, the same request keeps its id and is charged once. */
export async function submitQuestion(space: UserSpace, request: QuestionRequest): Promise<Query> {
  const { api, history, queryClient, sync } = space;
  const drafts = draftsOf(space);
  const { attempt } = drafts.getState();
  const fingerprint = hashKey([request]);
  const id = attempt?.request === fingerprint ? attempt.id : randomUUID();
  drafts.setState({ attempt: { id, request: fingerprint } });

  try {
    const query = await api.call(queryEndpoints.submit, { id, ...request });
    queryClient.setQueryData<Query>(cacheKeys.query(id), (held) => held ?? query);
    await history.save(query);
    drafts.setState((state) => {
      const wasSent = cleanText(draftText(state, request.followUpOf)) === request.question;
      return { ...(wasSent ? withDraftText(state, request.followUpOf, "") : state), attempt: null };
    });
    // The server has dropped the query that this one replaces.
    if (request.retryOf) void sync.run();
    return query;
  } catch (error) {
    if (isFinalRefusal(error)) drafts.setState({ attempt: null });
    throw error;
  } finally {
    void queryClient.invalidateQueries({ queryKey: cacheKeys.account });
  }
}
