import { z } from "zod";

const webAddress = z.url({ protocol: /^https?$/ });
const fingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, "must be SHA-256 fingerprints, as AB:CD:…");

export const pageSettings = {
  OPERATOR_NAME: z.string().default("Sustento"),
  OPERATOR_RUC: z
    .string()
    .regex(/^\d{11}$/, "must be 11 digits")
    .optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  /** In Spanish: who hosts the servers, the model and the mail, and in which countries. */
  DATA_PROCESSORS: z.string().optional(),
  COMPLAINTS_BOOK_URL: webAddress.optional(),
  APP_STORE_URL: webAddress.optional(),
  PLAY_STORE_URL: webAddress.optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_BUNDLE_ID: z.string().default("pe.sustento.app"),
  ANDROID_PACKAGE: z.string().default("pe.sustento.app"),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(fingerprint))
    .default([]),
};
