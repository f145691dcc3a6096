import { getAndroidId } from "expo-application";
import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { THIS_DEVICE_ONLY } from "./secure-tokens";

const KEY = "installation";

/** Survives a reinstall, so that one phone cannot invite itself. */
export async function readDeviceId(): Promise<string> {
  if (Platform.OS === "android") return getAndroidId();
  const stored = await SecureStore.getItemAsync(KEY);
  if (stored) return stored;
  const id = randomUUID();
  await SecureStore.setItemAsync(KEY, id, THIS_DEVICE_ONLY);
  return id;
}
