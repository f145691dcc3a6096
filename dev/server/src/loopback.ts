import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";

export const LOOPBACK = "127.0.0.1";

export interface LoopbackServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves a Hono app to this machine alone, on a free port unless one is named. */
export async function serveOnLoopback(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  port = 0,
): Promise<LoopbackServer> {
  const listener = getRequestListener(app.fetch);
  const server = createServer((request, response) => void listener(request, response));
  await once(server.listen(port, LOOPBACK), "listening");
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const closed = once(server.close(), "close");
      server.closeAllConnections();
      await closed;
    },
  };
}
