import type { Query } from "@sustento/shared";
import type { Context } from "hono";
import { streamSSE } from "hono/streaming";
import { z } from "zod";
import type { RequestScope } from "../../lib/router";
import { followQuery } from "../../queries/follow";

const KEEP_ALIVE_MS = 10_000;

const lastEventIdSchema = z.coerce.number().int().nonnegative().catch(0);

/** A stream that ends without `done` tells the reader to reconnect, and so to learn why. */
export function streamQuery(context: Context<RequestScope>, query: Query): Response {
  const { services } = context.var;
  const lastEventId = lastEventIdSchema.parse(context.req.header("Last-Event-ID"));
  context.header("X-Accel-Buffering", "no");
  return streamSSE(context, async (stream) => {
    const reading = new AbortController();
    stream.onAbort(() => reading.abort());
    const keepAlive = setInterval(() => void stream.write(": keep-alive\n\n"), KEEP_ALIVE_MS);
    services.metrics.openStreams.inc();
    try {
      for await (const events of followQuery(services, query, lastEventId, reading.signal))
        for (const { id, event, data } of events)
          await stream.writeSSE({ id: String(id), event, data: JSON.stringify(data) });
    } catch (err) {
      services.logger.warn({ err, queryId: query.id }, "stream broken");
    } finally {
      services.metrics.openStreams.dec();
      clearInterval(keepAlive);
      reading.abort();
    }
  });
}
