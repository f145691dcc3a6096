import type { Foundation } from "../services";
import type { IdentityVerifiers } from "./identity-verifier";
import { connectApple } from "./platform/apple";
import { connectGoogle } from "./platform/google";

export function connectIdentities(foundation: Foundation): IdentityVerifiers {
  return { apple: connectApple(foundation), google: connectGoogle(foundation) };
}
