import { createHttpBackend } from "../http/http-backend";
import type { Services } from "../services";
import { phoneStorage } from "./async-storage";
import { readDeviceId } from "./device-id";
import { createNetInfoConnectivity } from "./net-info";
import { createSecureTokens } from "./secure-tokens";
import { shareSheet } from "./share-sheet";

/** The services of any phone. Billing and platform sign-in also need a store build. */
export function createPhoneServices(apiUrl: string): Omit<Services, "billing" | "platformSignIn"> {
  return {
    backend: createHttpBackend(apiUrl),
    tokens: createSecureTokens(phoneStorage),
    storage: phoneStorage,
    connectivity: createNetInfoConnectivity(apiUrl),
    exporter: shareSheet,
    deviceId: readDeviceId,
  };
}
