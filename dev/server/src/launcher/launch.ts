import { SettingsError } from "@sustento/api/settings";
import { loadEnvFile } from "../env-file";
import { TOPICS } from "../library/index";
import { readCorpus } from "../literature/corpus";
import type { StoredRecord } from "../literature/record";
import { serveOnLoopback } from "../loopback";
import { codeIn } from "../mail/inbox";
import { LIFELIKE_PACE } from "../pace";
import { createPanel } from "../panel/panel";
import { startDevStack, type DevStack } from "../stack";
import { startAppServer, untilAppIsServed } from "./app-server";
import { prepareDatabase } from "./database";
import { LaunchError } from "./launch-error";
import { freePort } from "./network";
import { chosenSettings, readLaunchSettings, type Mode } from "./settings";
import { welcomeText } from "./welcome";

const STOP_PATIENCE_MS = 3000;

function readRecords(file: string): Promise<StoredRecord[]> {
  return readCorpus(file).catch(() => {
    throw new LaunchError(`Cannot read records from ${file}. Check CORPUS_FILE.`);
  });
}

function searchesStandIn({ services: { settings }, environment }: DevStack): boolean {
  return (["PUBMED_URL", "EUROPEPMC_URL"] as const).some(
    (name) => settings[name] === environment[name],
  );
}

async function start(mode: Mode): Promise<void> {
  loadEnvFile();
  const chosen = chosenSettings(mode, process.env);
  const settings = readLaunchSettings(chosen);
  const { DATABASE_URL, LAN_HOST: lanHost, CORPUS_FILE: corpusFile } = settings;
  const apiPort = await freePort("PORT", settings.PORT);
  const appPort = await freePort("APP_PORT", settings.APP_PORT);
  const panelPort = await freePort("PANEL_PORT", settings.PANEL_PORT);
  if (new Set([apiPort, appPort, panelPort]).size < 3) {
    throw new LaunchError("Give PORT, APP_PORT and PANEL_PORT three different ports.");
  }
  await prepareDatabase(DATABASE_URL);

  const stack = await startDevStack({
    pace: LIFELIKE_PACE,
    records: corpusFile ? await readRecords(corpusFile) : undefined,
    environment: {
      LOG_LEVEL: "warn",
      PUBLIC_URL: `http://${lanHost}:${apiPort}`,
      ...chosen,
      DATABASE_URL,
      PORT: String(apiPort),
    },
  });
  stack.inbox.on("mail", (mail) => {
    const code = codeIn(mail);
    console.log(code ? `Code for ${mail.to}: ${code}` : `Mail for ${mail.to}: see the inbox`);
  });
  const { url: panelUrl } = await serveOnLoopback(createPanel(stack), panelPort);
  const fictional = !corpusFile && searchesStandIn(stack);
  const sampleTopics = fictional ? TOPICS.map(({ name }) => name) : [];
  const appServer = startAppServer({ port: appPort, apiPort, lanHost, sampleTopics });
  void untilAppIsServed(appPort).then(() =>
    console.log(welcomeText(stack, { appPort, lanHost, panelUrl, corpusFile })),
  );

  // As in production: the job queue leaves one behind when the database drops in mid-job.
  process.on("unhandledRejection", (error) => console.error(error));
  process.exitCode = await new Promise<number>((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve(0));
    appServer.on("exit", (code) => resolve(code ?? 1));
  });
  appServer.kill();
  setTimeout(() => process.exit(), STOP_PATIENCE_MS);
  await stack.stop();
}

/** Runs the API, the stand-ins, their panel and the app until a signal ends them. */
export async function launch(mode: Mode): Promise<never> {
  await start(mode).catch((error: unknown) => {
    const expected = error instanceof LaunchError || error instanceof SettingsError;
    console.error(expected ? error.message : error);
    process.exitCode = 1;
  });
  process.exit();
}
