import { register } from "node:module";
import { defineConfig } from "@playwright/test";
import { loadEnvFile } from "@sustento/dev-server/env-file";
import { findChromium } from "./support/chromium";

register("./browser/support/json-imports.js", import.meta.url);
loadEnvFile();

export default defineConfig({
  testDir: "browser",
  globalSetup: "./browser/support/export-app.ts",
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "es-PE",
    timezoneId: "America/Lima",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
