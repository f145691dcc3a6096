import { PAGE_PATHS } from "@sustento/shared";
import type { Settings } from "../settings";

// Until its settings are given, each file is valid and claims no app.

export function appleAppSiteAssociation({ APPLE_TEAM_ID, APPLE_BUNDLE_ID }: Settings): object {
  const components = [PAGE_PATHS.sharedAnswer, PAGE_PATHS.invite].map((path) => ({
    "/": `${path}/*`,
  }));
  return {
    applinks: {
      details: APPLE_TEAM_ID
        ? [{ appIDs: [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`], components }]
        : [],
    },
  };
}

export function androidAssetLinks({
  ANDROID_PACKAGE,
  ANDROID_CERT_FINGERPRINTS,
}: Settings): object[] {
  if (ANDROID_CERT_FINGERPRINTS.length === 0) return [];
  const target = {
    namespace: "android_app",
    package_name: ANDROID_PACKAGE,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}
