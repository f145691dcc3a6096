// Expo compiles this file alone; this lets it import TypeScript.
import "tsx/cjs";
import { APP_SCHEME, COLOR_SCHEMES, PAGE_PATHS } from "@sustento/shared";
import type { ExpoConfig } from "expo/config";
import { withRoomyStorage } from "./config/android-storage";
import { PRIVACY_MANIFEST } from "./config/privacy-manifest";
import { readReleaseSettings } from "./config/release-settings";
import { version } from "./package.json";

const settings = readReleaseSettings(process.env);
const linkHost = new URL(settings.PUBLIC_URL).host;
const { light, dark } = COLOR_SCHEMES;

const UNNEEDED_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
];

const config: ExpoConfig = {
  name: "Sustento",
  slug: "sustento",
  version,
  scheme: APP_SCHEME,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  primaryColor: light.brand,
  icon: "./assets/icon.png",
  extra: { publicUrl: settings.PUBLIC_URL },
  ios: {
    bundleIdentifier: settings.APPLE_BUNDLE_ID,
    appleTeamId: settings.APPLE_TEAM_ID,
    buildNumber: String(settings.BUILD_NUMBER),
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "es", CFBundleLocalizations: ["es"] },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: settings.ANDROID_PACKAGE,
    versionCode: settings.BUILD_NUMBER,
    // Stored questions may describe patients, and the server restores them anyway.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-foreground.png",
      monochromeImage: "./assets/adaptive-foreground.png",
      backgroundImage: "./assets/adaptive-background.png",
    },
    blockedPermissions: UNNEEDED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [PAGE_PATHS.sharedAnswer, PAGE_PATHS.invite].map((path) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: { scheme: "https", host: linkHost, pathPrefix: `${path}/` },
    })),
  },
  plugins: [
    "expo-apple-authentication",
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // Its backup rules also keep our database out of phone-to-phone transfers.
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: light.canvas,
        dark: { image: "./assets/splash.png", backgroundColor: dark.canvas },
      },
    ],
  ],
};

export default withRoomyStorage(config);
