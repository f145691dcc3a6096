import Constants from "expo-constants";
import { Platform } from "react-native";

/**
 * The API runs on the machine that serves this app: on the port that the launcher names, or, for
 * an exported build, at the address that its page carries.
 */
function findApiUrl(): string {
  const port = String(process.env.EXPO_PUBLIC_API_PORT ?? 3000);
  if (Platform.OS !== "web") {
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
    return `http://${host}:${port}`;
  }
  const named = document.querySelector<HTMLMetaElement>('meta[name="api-url"]');
  return named?.content ?? `http://${location.hostname}:${port}`;
}

export const apiUrl = findApiUrl();
