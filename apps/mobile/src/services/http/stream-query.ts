import { fillPath, queryEndpoints, queryEventSchema } from "@sustento/shared";
import { createParser } from "eventsource-parser";
import { fetch } from "expo/fetch";
import type { StreamRequest } from "../backend";
import { failureOf, unreachable } from "./failures";

// The server writes at least a comment every 10 s, so a longer silence is a dead connection.
const SILENCE_LIMIT_MS = 25_000;

/** Uses expo/fetch, because React Native's own responses, and so axios's, cannot stream. */
export async function streamQuery(
  url: string,
  { queryId, lastEventId, onEvent, signal }: StreamRequest,
  token: string,
): Promise<void> {
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  if (signal.aborted) hangUp();
  signal.addEventListener("abort", hangUp);
  let silence = setTimeout(hangUp, SILENCE_LIMIT_MS);

  try {
    const response = await fetch(url + fillPath(queryEndpoints.read, () => queryId), {
      headers: {
        Accept: "text/event-stream",
        Authorization: `Bearer ${token}`,
        "Last-Event-ID": String(lastEventId),
      },
      signal: connection.signal,
    });
    if (!response.ok || !response.body) throw failureOf(response.status, await response.json());

    const parser = createParser({
      onEvent: ({ id, event, data }) =>
        onEvent(queryEventSchema.parse({ event, data: JSON.parse(data) as unknown }), Number(id)),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(hangUp, SILENCE_LIMIT_MS);
      parser.feed(decoder.decode(read.value, { stream: true }));
    }
  } catch (error) {
    hangUp();
    unreachable(error);
  } finally {
    clearTimeout(silence);
    signal.removeEventListener("abort", hangUp);
  }
}
