import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { DEV_APP_FOLDER, EXPO_CLI, OFFLINE_EXPO } from "@sustento/dev-server/expo";

export const EXPORT_FOLDER = path.join(DEV_APP_FOLDER, "dist");

/** Builds the app for the browser once a run. REUSE_EXPORT=1 keeps the last build. */
export default function exportApp() {
  if (process.env.REUSE_EXPORT && existsSync(path.join(EXPORT_FOLDER, "index.html"))) return;
  execFileSync(process.execPath, [EXPO_CLI, "export", "--platform", "web"], {
    cwd: DEV_APP_FOLDER,
    env: { ...process.env, ...OFFLINE_EXPO },
    stdio: "pipe",
  });
}
