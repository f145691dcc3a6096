import { existsSync } from "node:fs";

const ENV_FILE = new URL("../../../.env", import.meta.url);

/** Reads the repository's `.env`, if it has one. Variables that are already set win. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}
