import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app";
import { startJobs } from "./jobs/runner";
import type { Services } from "./services";

export interface RunningServer {
  port: number;
  /** Ends the server, its jobs and its database connections. */
  stop(): Promise<void>;
}

export async function startServer(services: Services): Promise<RunningServer> {
  const listener = getRequestListener(createApp(services).fetch);
  const server = createServer((request, response) => void listener(request, response));
  await once(server.listen(services.settings.PORT), "listening");
  const jobs = await startJobs(services);
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close();
      await jobs.stop();
      server.closeAllConnections();
      await services.wakeups.close();
      await services.db.$client.end();
    },
  };
}
