import { z } from "zod";

const APP_ID = "pe.sustento.app";
const NEEDS_ORIGIN = "set it to the API's https address, such as https://sustento.example";

const releaseSchema = z.object({
  // Phones verify a link's domain at its root, over https, on the usual port.
  PUBLIC_URL: z
    .string(NEEDS_ORIGIN)
    .toLowerCase()
    .regex(/^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+\/?$/, NEEDS_ORIGIN)
    .transform((url) => new URL(url).origin),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  APPLE_BUNDLE_ID: z.string().default(APP_ID),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().default(APP_ID),
});

export function readReleaseSettings(environment: object): z.infer<typeof releaseSchema> {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = releaseSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`A release needs these settings:\n${z.prettifyError(error)}`);
  return data;
}
