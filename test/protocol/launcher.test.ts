import { spawn } from "node:child_process";
import { once } from "node:events";
import { createScratchDatabase } from "@sustento/db/testing";
import { prepareDatabase } from "@sustento/dev-server/launcher/database";
import { freePort } from "@sustento/dev-server/launcher/network";
import { chosenSettings } from "@sustento/dev-server/launcher/settings";
import { serveOnLoopback } from "@sustento/dev-server/loopback";
import { expect, onTestFinished, test } from "vitest";

test("npm run dev creates its database, prints a code and ends everything on a signal", async () => {
  const database = await createScratchDatabase();
  await database.drop();
  const launcher = spawn(process.execPath, ["--import", "tsx", "../dev/server/src/index.ts"], {
    env: {
      ...process.env,
      ...{ DATABASE_URL: database.url, PORT: "0", APP_PORT: "0", PANEL_PORT: "0" },
      // Empty values keep a developer's own .env out of the test.
      ...{ SMTP_URL: "", CORPUS_FILE: "" },
    },
  });
  onTestFinished(() => (launcher.kill(), database.drop()));
  let output = "";
  for (const stream of [launcher.stdout, launcher.stderr])
    stream.on("data", (text) => (output += text));

  await expect.poll(() => output, { timeout: 100_000 }).toContain("Sustento is running");
  const [appUrl, apiUrl] = [/Open +(\S+)/, /API +(\S+)/].map((line) => line.exec(output)[1]);
  await fetch(`${apiUrl}/auth/code`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ email: "medica@example.com" }),
  });
  await expect.poll(() => output).toMatch(/Code for medica@example\.com: \d{6}/);

  launcher.kill("SIGINT");
  expect(await once(launcher, "close")).toEqual([0, null]);
  for (const url of [appUrl, apiUrl]) await expect(fetch(url)).rejects.toThrow();
}, 120_000);

test("a busy port and an unreachable database each say what to do", async () => {
  const server = await serveOnLoopback({ fetch: () => new Response() });
  const { host, port } = new URL(server.url);
  await expect(freePort("APP_PORT", Number(port))).rejects.toThrow(/busy.*set APP_PORT/);
  await server.stop();
  await expect(prepareDatabase(`postgres://ana:secret@${host}/sustento`)).rejects.toThrow(
    /^Cannot reach PostgreSQL(?!.*secret).*set DATABASE_URL.*$/,
  );
});

test("live mode needs a model, and drops the stand-ins' addresses and request rate", () => {
  const model = { MODEL_URL: "http://model.invalid/v1", MODEL_NAME: "any" };
  expect(() => chosenSettings("live", {})).toThrow("MODEL_URL");
  expect(chosenSettings("live", model)).toStrictEqual({
    ...model,
    PUBMED_URL: undefined,
    EUROPEPMC_URL: undefined,
    NCBI_REQUESTS_PER_SECOND: undefined,
  });
});
