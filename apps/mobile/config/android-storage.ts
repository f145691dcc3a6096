import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const STORAGE_MB = 512;

/** On Android, AsyncStorage refuses writes past 6 MB in all, which is about 200 answers. */
export function withRoomyStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_MB),
    ),
  }));
}
