import type { Foundation } from "../../services";
import type { IdentityVerifier } from "../identity-verifier";
import { idTokenVerifier } from "./id-token";

export function connectGoogle({ settings, clock }: Foundation): IdentityVerifier | undefined {
  if (!settings.GOOGLE_WEB_CLIENT_ID) return undefined;
  return idTokenVerifier(clock, {
    keysUrl: settings.GOOGLE_KEYS_URL,
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    audience: settings.GOOGLE_WEB_CLIENT_ID,
    // Google hosts these mailboxes. Any other it checked once, and it may have changed hands.
    vouchesFor: (email, { hd }) => email.endsWith("@gmail.com") || !!hd,
  });
}
