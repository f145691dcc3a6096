import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";
import { createScratchDatabase } from "@sustento/db/testing";
import { beforeAll, expect, it, onTestFinished } from "vitest";
import { TEST_ENVIRONMENT } from "../../apps/api/test/support/settings";
import { builtEntry } from "../cluster/api-process";
import { startCluster } from "../cluster/cluster";
import { signInOverHttp } from "../support/api-client";
import { databaseCut, listenCut } from "./database-scenes";
import { poorNetwork, races } from "./phone-scenes";
import { kill, rollingRestart } from "./process-scenes";
import { runFaults } from "./run";
import type { Scene } from "./scene";
import { outsideFaults } from "./service-scenes";

const run = promisify(execFile);

// Moving the clock spares the wait for stale heartbeats, which `kill` goes through anyway.
const briefDatabaseCut: Scene = {
  ...databaseCut,
  async strike(world) {
    await databaseCut.strike(world);
    await world.sql("update clock set ahead = ahead + interval '10 s'");
  },
};

beforeAll(async () => {
  await run(process.execPath, ["--import", "tsx", "build.ts"], {
    cwd: new URL("../../apps/api", import.meta.url),
  });
});

it("keeps every invariant through a short run of faults", { timeout: 180_000 }, async () => {
  const scale = {
    seed: 1,
    askers: 6,
    queriesPerScene: 18,
    databaseCutMs: 200,
    standIns: { pace: { planMs: 100, firstWordMs: 200 } },
  };
  const { queries, violations } = await runFaults(scale, [
    { ...listenCut, habits: { ...poorNetwork.habits, ...races.habits } },
    outsideFaults(["http_500", "half_body"]),
    briefDatabaseCut,
    kill,
    rollingRestart,
  ]);
  expect(violations).toEqual([]);
  expect(queries).toBeGreaterThanOrEqual(90);
});

it("says in one line why it cannot start, migrates twice at once, and answers through a worker", async () => {
  const database = await createScratchDatabase("template0");
  const env = { ...TEST_ENVIRONMENT, DATABASE_URL: database.url };
  const refusalWith = (change: object) =>
    run(process.execPath, [builtEntry("index")], { env: { ...env, ...change } }).catch(
      (failure) => failure,
    );
  expect(await Promise.all([refusalWith({ APP_SECRET: "" }), refusalWith({})])).toMatchObject([
    { code: 1, stderr: "Sustento cannot start. Check these settings: APP_SECRET (missing).\n" },
    { code: 1, stderr: expect.stringMatching(/^.*npm run db:migrate.*\n$/) },
  ]);

  await Promise.all([1, 2].map(() => run(process.execPath, [builtEntry("migrate")], { env })));
  const cluster = await startCluster({ database, size: 1, environment: { RUN_JOBS: "false" } });
  onTestFinished(cluster.stop);
  cluster.processes.push(await cluster.startProcess("worker"));
  const [api, worker] = cluster.processes;
  const user = await signInOverHttp({ apiUrl: api.url, inbox: cluster.standIns.inbox });
  expect((await user.ask()).status).toBe("answered");
  expect(await worker.metric('sustento_queries_total{outcome="answered"}')).toBe(1);
  await expect(user.get("/metrics")).rejects.toThrow("404");
  expect(await worker.end("SIGTERM")).toBe(0);
});

it("stops cleanly when SIGTERM is sent to `npm start`", async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const settings = { DATABASE_URL: database.url, HOST: "127.0.0.1", LOG_LEVEL: "info" };
  const npm = spawn("npm", ["start", "--silent"], {
    cwd: new URL("../..", import.meta.url),
    env: { ...process.env, ...TEST_ENVIRONMENT, ...settings },
  });
  const { pid } = JSON.parse(String(await once(npm.stdout, "data")));

  npm.kill("SIGTERM");
  const [code] = await once(npm, "exit");
  expect(() => process.kill(pid)).toThrow("ESRCH");
  expect(code).toBe(0);
});
