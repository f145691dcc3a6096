import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { openSignIn } from "@sustento/api/accounts/sessions";
import { realFoundation } from "@sustento/api/real-services";
import { readSettings, type Environment } from "@sustento/api/settings";
import { users } from "@sustento/db";
import { LOOPBACK } from "@sustento/dev-server/loopback";
import { startStandIns, type StandInOptions } from "@sustento/dev-server/stand-ins";
import { startApiProcess } from "./api-process";

export interface ClusterOptions extends StandInOptions {
  /** A migrated database, which `stop` drops. */
  database: { url: string; drop(): Promise<void> };
  size: number;
  environment?: Environment;
}

/** Production processes on one database, with the stand-ins for everything outside. */
export async function startCluster(options: ClusterOptions) {
  const { database, size } = options;
  const standIns = await startStandIns(options);
  const environment = {
    ...standIns.environment,
    DATABASE_URL: database.url,
    PUBLIC_URL: `http://${LOOPBACK}`,
  };
  const foundation = realFoundation(readSettings({ ...environment, LOG_LEVEL: "silent" }));
  const { db } = foundation;
  const log: string[] = [];
  const startProcess = (entry?: "worker") =>
    startApiProcess({ ...environment, ...options.environment }, log, entry);
  const processes = await Promise.all(Array.from({ length: size }, () => startProcess()));

  async function newUser() {
    const id = randomUUID();
    const email = `prueba.${id}@example.com`;
    await db
      .insert(users)
      .values({ id, email, canonicalEmail: email, student: false, referralCode: id });
    return { id, token: await openSignIn(foundation, id) };
  }

  return {
    standIns,
    foundation,
    processes,
    log,
    startProcess,
    newUser,
    sql: async (text: string, values?: unknown[]) => (await db.$client.query(text, values)).rows,
    async stop() {
      await Promise.all(processes.map((each) => each.end("SIGKILL")));
      await Promise.all([standIns.stop(), db.$client.end()]);
      await database.drop();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
export type User = Awaited<ReturnType<Cluster["newUser"]>>;

export async function waitUntil(what: string, holds: () => unknown, withinMs = 45_000) {
  const deadline = performance.now() + withinMs;
  while (!(await holds())) {
    if (performance.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(100);
  }
}
