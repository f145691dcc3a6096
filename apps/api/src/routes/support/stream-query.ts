import type { Query } from "@sustento/shared";
import type { Context } from "hono";
import { accepts } from "hono/accepts";
import { streamSSE, type SSEStreamingApi } from "hono/streaming";
import { z } from "zod";
import { gzipEachChunk } from "../../lib/gzip-stream";
import type { RequestScope } from "../../lib/router";
import { followQuery } from "../../queries/follow";
import type { Runtime } from "../../services";

const KEEP_ALIVE_MS = 10_000;

const lastEventIdSchema = z.coerce.number().int().nonnegative().catch(0);

async function sendEvents(
  runtime: Runtime,
  query: Query,
  lastEventId: number,
  stream: SSEStreamingApi,
): Promise<void> {
  const reading = new AbortController();
  stream.onAbort(() => reading.abort());
  const keepAlive = setInterval(() => void stream.write(": keep-alive\n\n"), KEEP_ALIVE_MS);
  runtime.metrics.openStreams.inc();
  try {
    for await (const { id, event, data } of followQuery(
      runtime,
      query,
      lastEventId,
      reading.signal,
    ))
      await stream.writeSSE({ id: String(id), event, data: JSON.stringify(data) });
  } catch (err) {
    runtime.logger.warn({ err, queryId: query.id }, "stream broken");
  } finally {
    runtime.metrics.openStreams.dec();
    clearInterval(keepAlive);
    reading.abort();
  }
}

export function wantsEvents({ req }: Context): boolean {
  // Nobody would read the stream of a HEAD request, so it would never end.
  return req.method === "GET" && /text\/event-stream/i.test(req.header("Accept") ?? "");
}

/** A stream that ends without `done` tells the reader to reconnect, and so to learn why. */
export function streamQuery(context: Context<RequestScope>, query: Query): Response {
  const lastEventId = lastEventIdSchema.parse(context.req.header("Last-Event-ID"));
  const reply = streamSSE(context, (stream) =>
    sendEvents(context.var.services, query, lastEventId, stream),
  );
  const { headers } = reply;
  headers.set("Cache-Control", "no-store, no-transform");
  headers.set("X-Accel-Buffering", "no");
  const encodings = { supports: ["gzip"], default: "identity" };
  if (accepts(context, { header: "Accept-Encoding", ...encodings }) !== "gzip") return reply;
  headers.set("Content-Encoding", "gzip");
  return new Response(reply.body?.pipeThrough(gzipEachChunk()), { headers });
}
