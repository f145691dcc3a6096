import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";

const LIMITS = {
  // Longer than a proxy's usual 60 s, so that it never reuses a connection just as we close it.
  keepAliveTimeout: 65_000,
  headersTimeout: 20_000,
  requestTimeout: 60_000,
  connectionsCheckingInterval: 5000,
};
const LAST_REPLIES_MS = 5000;

export interface Listener {
  port: number;
  /**
   * Refuses new connections at once. Replies under way go on until shortly after `work` is done,
   * so that the streams of this process's last answers reach their end.
   */
  close(work?: Promise<unknown>): Promise<void>;
}

export async function listen(
  fetch: Parameters<typeof getRequestListener>[0],
  address: { port: number; host?: string },
): Promise<Listener> {
  const respond = getRequestListener(fetch);
  const replies = new Set<ServerResponse>();
  const server = createServer(LIMITS, (request, response) => {
    if (!server.listening) response.setHeader("Connection", "close");
    replies.add(response.once("close", () => replies.delete(response)));
    void respond(request, response);
  });
  await once(server.listen({ ...address, backlog: 4096 }), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async close(work) {
      server.close();
      await work;
      const cutOff = setTimeout(() => server.closeAllConnections(), LAST_REPLIES_MS);
      for (const reply of replies) await once(reply, "close");
      clearTimeout(cutOff);
      server.closeAllConnections();
    },
  };
}
