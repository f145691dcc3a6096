import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
export const DEV_APP_FOLDER = fileURLToPath(new URL("../../mobile", import.meta.url));

/** Without the headless flag, Expo downloads its debugger and announces itself on the network. */
export const OFFLINE_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};
