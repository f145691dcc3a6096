import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { APP, PLATFORMS, ROOT, run } from "./run";

const MAX_BUNDLE_MB = 7;
// React Native ships its Hermes compiler for Linux on x64 alone.
const CAN_COMPILE = process.platform !== "linux" || process.arch === "x64";

function mapsIn(folder: string): string[] {
  const names = readdirSync(folder).filter((name) => name.endsWith(".map"));
  assert(names.length > 0, `No source map in ${folder}`);
  return names.map((name) => path.join(folder, name));
}

/** `base` is the folder from which the map names its sources. */
function assertOnlyProductCode(map: string, base: string): void {
  const { sources } = JSON.parse(readFileSync(map, "utf8")) as { sources: string[] };
  const ours = sources
    .filter((source) => !source.includes("node_modules"))
    .map((source) => path.relative(ROOT, path.join(base, source)).replaceAll(path.sep, "/"));
  assert(
    ours.some((file) => file.startsWith("apps/")),
    `${map} names none of our files, so it proves nothing`,
  );
  const strays = ours.filter((file) => /^dev\/|(^|\/)test\//.test(file));
  assert(strays.length === 0, `${map} holds ${strays.join(", ")}`);
}

export function checkApiBuild(): void {
  const api = path.join(ROOT, "apps/api");
  const output = path.join(api, "dist");
  run("tsx", ["build.ts"], api);
  for (const map of mapsIn(output)) assertOnlyProductCode(map, output);
  console.log("API build: nothing from dev/ or test/");
}

export function checkPhoneBundles(): void {
  run("expo", [
    ...["export", "--source-maps"],
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(CAN_COMPILE ? [] : ["--no-bytecode"]),
  ]);
  for (const platform of PLATFORMS) {
    for (const map of mapsIn(path.join(APP, "dist/_expo/static/js", platform))) {
      assertOnlyProductCode(map, ROOT);
      const megabytes = statSync(map.replace(/\.map$/, "")).size / 1e6;
      const size = `${megabytes.toFixed(2)} MB of ${CAN_COMPILE ? "Hermes bytecode" : "JavaScript"}`;
      console.log(`${platform} bundle: ${size}, nothing from dev/ or test/`);
      assert(megabytes < MAX_BUNDLE_MB, `The ${platform} bundle is over ${MAX_BUNDLE_MB} MB`);
    }
  }
}
