import { emailSchema } from "@sustento/shared";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { z } from "zod";
import type { Clock } from "../../services";
import type { IdentityVerifier } from "../identity-verifier";

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  // Apple may send it as a string, and "false" is truthy.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional(),
});

interface TokenRules {
  keysUrl: string;
  issuer: string[];
  audience: string;
  /** Whether we take the provider's word on an address that it calls verified. */
  vouchesFor(email: string, claims: z.infer<typeof claimsSchema>): boolean;
}

const KEY_SERVER_FAULTS = [errors.JOSEError.code, errors.JWKSInvalid.code, errors.JWKSTimeout.code];

function nullIfTokenAtFault(error: unknown): null {
  if (error instanceof errors.JOSEError && !KEY_SERVER_FAULTS.includes(error.code)) return null;
  throw error;
}

export function idTokenVerifier(
  clock: Clock,
  { keysUrl, issuer, audience, vouchesFor }: TokenRules,
): IdentityVerifier {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  return {
    audience,
    async verify(idToken) {
      const verified = await jwtVerify(idToken, keys, {
        issuer,
        audience,
        algorithms: ["RS256"],
        requiredClaims: ["exp"],
        currentDate: clock.now(),
      }).catch(nullIfTokenAtFault);
      const { data: claims } = claimsSchema.safeParse(verified?.payload);
      if (!claims) return null;
      const { sub: subject, nonce, email } = claims;
      const emailProven = claims.email_verified && !!email && vouchesFor(email, claims);
      return { subject, nonce, email, emailProven };
    },
  };
}
