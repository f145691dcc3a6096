import * as SecureStore from "expo-secure-store";
import type { Credentials, KeyValueStorage, TokenStore } from "../services";

const TOKEN_KEY = "credentials";
const INSTALLED_KEY = "installed";

export const THIS_DEVICE_ONLY = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecureTokens(storage: KeyValueStorage): TokenStore {
  const clear = (): Promise<void> => SecureStore.deleteItemAsync(TOKEN_KEY);
  return {
    clear,
    async read() {
      // The iOS keychain outlives the app, and a fresh install must start signed out.
      const [installed] = await storage.read([INSTALLED_KEY]);
      if (!installed) await clear();
      const text = await SecureStore.getItemAsync(TOKEN_KEY);
      return text ? (JSON.parse(text) as Credentials) : null;
    },
    async write(credentials) {
      await storage.write([[INSTALLED_KEY, "true"]]);
      await SecureStore.setItemAsync(TOKEN_KEY, JSON.stringify(credentials), THIS_DEVICE_ONLY);
    },
  };
}
