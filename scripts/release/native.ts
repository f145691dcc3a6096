import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PAGE_PATHS } from "@sustento/shared";
import { APP, LINK_HOST, PLATFORMS, run } from "./run";

const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";

const EXPECTED_TEXTS = {
  [ANDROID_MANIFEST]: [
    'android:allowBackup="false"',
    ...[PAGE_PATHS.sharedAnswer, PAGE_PATHS.invite].map(
      (page) => `android:host="${LINK_HOST}" android:pathPrefix="${page}/"`,
    ),
  ],
  "android/gradle.properties": ["AsyncStorage_db_size_in_MB="],
  "ios/Sustento/Info.plist": ["UIApplicationSceneManifest"],
  "ios/Sustento/PrivacyInfo.xcprivacy": ["NSPrivacyCollectedDataTypeEmailAddress"],
  "ios/Sustento/Sustento.entitlements": [`applinks:${LINK_HOST}`, "applesignin"],
};

function inApp(...parts: string[]): string {
  return path.join(APP, ...parts);
}

function read(file: string): string {
  return readFileSync(inApp(file), "utf8");
}

function assertNativeProjects(): void {
  for (const [file, texts] of Object.entries(EXPECTED_TEXTS)) {
    for (const text of texts) assert(read(file).includes(text), `${file} lacks ${text}`);
  }
  const permissions = read(ANDROID_MANIFEST).match(/(?<=\.permission\.)\w+(?![^>]*"remove")/g);
  assert.deepEqual(permissions, ["INTERNET", "VIBRATE"]);
  assert.doesNotMatch(read("ios/Sustento/Info.plist"), /UsageDescription/);
}

/** Generates both native projects, reads them and removes them again. */
export function checkPrebuild(): void {
  const folders = PLATFORMS.map((platform) => inApp(platform));
  assert(!folders.some(existsSync), "Move apps/mobile/ios and android away: this would erase them");
  const manifest = read("package.json");
  try {
    run("expo", ["prebuild", "--no-install"]);
    assertNativeProjects();
  } finally {
    for (const folder of folders) rmSync(folder, { recursive: true, force: true });
    writeFileSync(inApp("package.json"), manifest);
  }
  console.log("Prebuild: links, permissions, privacy manifest and storage limit are in place");
}

export function checkAutolinking(): void {
  run("expo", ["install", "--check"]);
  run("expo-modules-autolinking", ["verify"]);
  const ours = readdirSync(inApp("modules"));
  for (const platform of ["apple", "android"]) {
    const output = run("expo-modules-autolinking", ["resolve", "--json", "--platform", platform]);
    const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
    const linked = modules.map(({ packageName }) => packageName);
    for (const name of ours) assert(linked.includes(name), `${name} is not linked for ${platform}`);
    console.log(`Autolinking for ${platform}: ${linked.length} Expo modules, ${ours.length} ours`);
  }
}
