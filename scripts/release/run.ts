import { spawnSync } from "node:child_process";
import path from "node:path";
import { OFFLINE_EXPO } from "@sustento/dev-server/expo";

export const ROOT = path.join(import.meta.dirname, "../..");
export const APP = path.join(ROOT, "apps/mobile");
export const LINK_HOST = "sustento.example";
export const PLATFORMS = ["ios", "android"];

/** Runs an installed tool and gives its output, which is shown only if it fails. */
export function run(tool: string, args: string[], cwd = APP): string {
  const { status, stdout, stderr } = spawnSync("npm", ["exec", "--no", "--", tool, ...args], {
    cwd,
    encoding: "utf8",
    env: { ...process.env, ...OFFLINE_EXPO, CI: "1", PUBLIC_URL: `https://${LINK_HOST}` },
  });
  if (status !== 0) throw new Error(`${tool} ${args.join(" ")} failed:\n${stdout}${stderr}`);
  return stdout;
}
