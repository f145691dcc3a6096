import type { Context } from "hono";
import { accepts } from "hono/accepts";
import { z } from "zod";
import { gzipEachChunk, type TextSink } from "../../lib/gzip-stream";
import type { RequestScope } from "../../lib/router";

const KEEP_ALIVE_MS = 10_000;
const HEADERS = {
  "Content-Type": "text/event-stream",
  "Cache-Control": "no-store, no-transform",
  "Transfer-Encoding": "chunked",
  "X-Accel-Buffering": "no",
};

const lastEventIdSchema = z.coerce.number().int().nonnegative().catch(0);

type EventSource = (
  lastEventId: number,
  signal: AbortSignal,
) => AsyncIterable<{ id: number; event: string; data: object }>;

export function wantsEvents({ req }: Context): boolean {
  return req.method === "GET" && /text\/event-stream/i.test(req.header("Accept") ?? "");
}

function unencoded(send: (bytes: Uint8Array) => void): TextSink {
  return { write: (text) => send(Buffer.from(text)), end: () => undefined };
}

/**
 * Server-sent events. If the source fails the stream just ends, and the reader reconnects to learn
 * why. Hono's `streamSSE` chains several web streams for each reader, which thousands cannot afford.
 */
export function eventStream(context: Context<RequestScope>, source: EventSource): Response {
  const { metrics, logger } = context.var.services;
  const lastEventId = lastEventIdSchema.parse(context.req.header("Last-Event-ID"));
  const encoding = accepts(context, { header: "Accept-Encoding", supports: ["gzip"], default: "" });
  const reading = new AbortController();
  const { signal } = reading;

  async function pump(output: ReadableStreamDefaultController<Uint8Array>): Promise<void> {
    const encode = encoding ? gzipEachChunk : unencoded;
    const sink = encode((bytes) => signal.aborted || output.enqueue(bytes));
    const keepAlive = setInterval(() => sink.write(": keep-alive\n\n"), KEEP_ALIVE_MS);
    metrics.openStreams.inc();
    try {
      for await (const { id, event, data } of source(lastEventId, signal))
        sink.write(`id: ${id}\nevent: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    } catch (err) {
      logger.warn({ err }, "stream broken");
    }
    metrics.openStreams.dec();
    clearInterval(keepAlive);
    sink.end();
    if (!signal.aborted) output.close();
    reading.abort();
  }

  const body = new ReadableStream<Uint8Array>({
    start: (output) => void pump(output),
    cancel: () => reading.abort(),
  });
  return context.body(body, 200, { ...HEADERS, ...(encoding && { "Content-Encoding": encoding }) });
}
