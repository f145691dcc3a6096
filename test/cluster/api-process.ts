import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import type { Environment } from "@sustento/api/settings";
import { LOOPBACK } from "@sustento/dev-server/loopback";

export function builtEntry(name: "index" | "worker" | "migrate") {
  return fileURLToPath(new URL(`../../apps/api/dist/${name}.js`, import.meta.url));
}

/** Below the ports that the system hands out, or it could give this one away before the API is up. */
async function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK), "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return freePort();
    throw error;
  }
  await once(server.close(), "close");
  return port;
}

/** One process of the production build, run as `npm start` runs it. Its output is added to `log`. */
export async function startApiProcess(
  environment: Environment,
  log: string[],
  entry: "index" | "worker" = "index",
) {
  const metricsPort = await freePort();
  const child = spawn(process.execPath, ["--enable-source-maps", builtEntry(entry)], {
    env: { ...environment, HOST: LOOPBACK, PORT: "0", METRICS_PORT: String(metricsPort) },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const killOrphan = () => child.kill("SIGKILL");
  process.once("exit", killOrphan);
  const exited = once(child, "close").then(() => process.off("exit", killOrphan));

  createInterface(child.stderr).on("line", (line) => log.push(line));
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      log.push(line);
      if (/"msg":"(listening|working)"/.test(line)) resolve(JSON.parse(line).port);
    });
    exited.then(() => reject(new Error(`The API did not start: ${log.at(-1)}`)));
  });

  return {
    url: `http://${LOOPBACK}:${port}`,
    hasEnded: () => child.exitCode !== null || child.signalCode !== null,
    signal: (name: "SIGSTOP" | "SIGCONT" | "SIGUSR2") => child.kill(name),
    /** Gives the exit code. */
    async end(signal: "SIGTERM" | "SIGKILL") {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
    async metric(name: string) {
      const text = await (await fetch(`http://${LOOPBACK}:${metricsPort}/metrics`)).text();
      const line = text.split("\n").find((each) => each.startsWith(`${name} `));
      return Number(line?.slice(name.length) ?? 0);
    },
  };
}
