import { EventSourceParserStream } from "eventsource-parser/stream";

export interface Call {
  token?: string;
  method?: string;
  path: string;
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface ReceivedEvent {
  id: number;
  event: string;
  data: Record<string, unknown>;
}

export function send(apiUrl: string, { token, method, path, body, headers, signal }: Call) {
  return fetch(apiUrl + path, {
    method: method ?? (body ? "POST" : "GET"),
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
    signal: signal ?? AbortSignal.timeout(120_000),
  });
}

export function streamCall(token: string, queryId: string, lastEventId?: number): Call {
  const resume = lastEventId ? { "Last-Event-ID": String(lastEventId) } : {};
  return {
    token,
    path: `/queries/${queryId}`,
    headers: { Accept: "text/event-stream", ...resume },
  };
}

export async function* eventsOf(response: Response): AsyncGenerator<ReceivedEvent> {
  const text = response.body.pipeThrough(new TextDecoderStream());
  for await (const { id, event, data } of text.pipeThrough(new EventSourceParserStream()))
    yield { id: Number(id), event, data: JSON.parse(data) };
}
