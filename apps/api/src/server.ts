import { Hono } from "hono";
import { collectDefaultMetrics } from "prom-client";
import { createApp } from "./app";
import { startJobs } from "./jobs/runner";
import { listen, type Listener } from "./lib/listen";
import { sweepAbandonedQueries } from "./queries/abandoned";
import type { Runtime, Services } from "./services";

export interface Running {
  /** Lets the answers under way finish, then ends every connection. */
  stop(): Promise<void>;
}

export interface RunningServer extends Running {
  port: number;
}

/** On a port of their own, so that no proxy rule can publish them by mistake. */
async function serveMetrics({ settings, metrics }: Runtime): Promise<Listener | undefined> {
  if (!settings.METRICS_PORT) return undefined;
  const { registry } = metrics;
  collectDefaultMetrics({ register: registry });
  const app = new Hono().get("/metrics", async (context) =>
    context.body(await registry.metrics(), 200, { "Content-Type": registry.contentType }),
  );
  return listen(app.fetch, { port: settings.METRICS_PORT, host: settings.METRICS_HOST });
}

async function disconnect({ wakeups, db }: Runtime): Promise<void> {
  await Promise.all([wakeups.close(), db.$client.end()]);
}

export async function startServer(services: Services): Promise<RunningServer> {
  const { PORT, HOST, RUN_JOBS } = services.settings;
  const http = await listen(createApp(services).fetch, { port: PORT, host: HOST });
  const metrics = await serveMetrics(services);
  const jobs = RUN_JOBS ? await startJobs(services) : undefined;
  const stopped = new AbortController();
  const sweeping = sweepAbandonedQueries(services, stopped.signal);
  return {
    port: http.port,
    async stop() {
      await http.close(jobs?.stop());
      stopped.abort();
      await Promise.all([sweeping, metrics?.close()]);
      await disconnect(services);
    },
  };
}

/** The jobs alone, for deployments whose API processes set `RUN_JOBS=false`. */
export async function startWorker(services: Services): Promise<Running> {
  const metrics = await serveMetrics(services);
  const jobs = await startJobs(services);
  return {
    async stop() {
      await jobs.stop();
      await metrics?.close();
      await disconnect(services);
    },
  };
}
