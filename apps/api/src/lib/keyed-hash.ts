import { createHmac } from "node:crypto";
import type { Settings } from "../settings";

/** Lets us recognise a guessable value without storing it. Each purpose gives unrelated hashes. */
export function keyedHash(settings: Settings, purpose: string, value: string): string {
  return createHmac("sha256", settings.APP_SECRET)
    .update(`${purpose}:${value}`)
    .digest("base64url");
}
