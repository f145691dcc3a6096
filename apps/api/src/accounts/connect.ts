import type { Foundation } from "../services";
import type { IdentityVerifiers } from "./identity-verifier";

export function connectIdentities(_foundation: Foundation): IdentityVerifiers {
  return {};
}
