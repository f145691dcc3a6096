import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

export function findChromium() {
  const onPath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  if (!found) throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.");
  return found;
}
