import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import { baseUrlSetting, countSetting } from "../lib/setting-types";

function isRsaKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === "rsa";
  } catch {
    return false;
  }
}

export const billingSettings = {
  APPLE_APP_ID: countSetting.optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: z
    .string()
    .transform((pem) => pem.replaceAll("\\n", "\n"))
    .refine(isRsaKey, "must be the private_key of the service account's JSON file")
    .optional(),
  GOOGLE_PLAY_URL: baseUrlSetting.default("https://androidpublisher.googleapis.com"),
  GOOGLE_TOKEN_URL: baseUrlSetting.default("https://oauth2.googleapis.com/token"),
};
