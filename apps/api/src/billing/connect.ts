import type { Foundation } from "../services";
import { SettingsError } from "../settings";
import { createAppleVerifier } from "./apple/verifier";
import { createPlayApi } from "./google/play-api";
import { createGoogleVerifier } from "./google/verifier";
import type { StoreVerifiers } from "./store-verifier";

/** The SHA-256 of "Apple Root CA - G3". It is no setting, so that no deployment can trust another. */
const APPLE_ROOT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179";

export function connectStores({ settings, clock }: Foundation): StoreVerifiers {
  const stores: StoreVerifiers = {};
  if (settings.APPLE_APP_ID) {
    stores.apple = createAppleVerifier({
      rootFingerprint: APPLE_ROOT,
      bundleId: settings.APPLE_BUNDLE_ID,
      appId: settings.APPLE_APP_ID,
    });
  }
  const { GOOGLE_PLAY_CLIENT_EMAIL: email, GOOGLE_PLAY_PRIVATE_KEY: key } = settings;
  if (email && key) {
    stores.google = createGoogleVerifier(createPlayApi(settings, clock, { email, key }), clock);
  } else if (email || key) {
    const missing = email ? "GOOGLE_PLAY_PRIVATE_KEY" : "GOOGLE_PLAY_CLIENT_EMAIL";
    throw new SettingsError(`Google Play billing also needs the setting ${missing}.`);
  }
  return stores;
}
