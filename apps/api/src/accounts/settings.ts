import { z } from "zod";
import { baseUrlSetting, countSetting } from "../lib/setting-types";

export const accountSettings = {
  // A whole campus can share one address.
  CODES_PER_IP_HOURLY: countSetting.default(600),
  CODES_HOURLY: countSetting.default(20_000),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY: z
    .string()
    .startsWith("-----BEGIN PRIVATE KEY-----", "must be the text of the .p8 file")
    .transform((pem) => pem.replaceAll("\\n", "\n"))
    .optional(),
  APPLE_ID_URL: baseUrlSetting.default("https://appleid.apple.com"),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_KEYS_URL: baseUrlSetting.default("https://www.googleapis.com/oauth2/v3/certs"),
};
