import { fork, type ChildProcess } from "node:child_process";
import { setTimeout } from "node:timers/promises";
import { DEV_APP_FOLDER, EXPO_CLI, OFFLINE_EXPO } from "../expo";
import { LOOPBACK } from "../loopback";

const POLL_MS = 250;
// Ends Expo even when the launcher is killed with no chance to.
const END_WITH_PARENT = "data:text/javascript,process.on('disconnect',()=>process.exit())";

interface AppServerOptions {
  port: number;
  apiPort: number;
  lanHost: string;
  /** Empty when the records are real. */
  sampleTopics: string[];
}

/** Expo's development server, for the browser and for Expo Go. */
export function startAppServer(options: AppServerOptions): ChildProcess {
  return fork(EXPO_CLI, ["start", "--port", String(options.port)], {
    cwd: DEV_APP_FOLDER,
    execArgv: ["--import", END_WITH_PARENT],
    stdio: ["ignore", "inherit", "inherit", "ipc"],
    env: {
      ...process.env,
      ...OFFLINE_EXPO,
      REACT_NATIVE_PACKAGER_HOSTNAME: options.lanHost,
      EXPO_PUBLIC_API_PORT: String(options.apiPort),
      EXPO_PUBLIC_SAMPLE_TOPICS: options.sampleTopics.join(", "),
    },
  });
}

/** Waits for the page, then asks for its script so that the build has begun before anyone looks. */
export async function untilAppIsServed(port: number): Promise<void> {
  const read = (path: string): Promise<string> =>
    fetch(`http://${LOOPBACK}:${port}${path}`)
      .then((response) => response.text())
      .catch(() => "");
  let page: string;
  while (!(page = await read("/"))) await setTimeout(POLL_MS);
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (script) void read(script);
}
