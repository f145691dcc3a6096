import { base64url, EncryptJWT, jwtDecrypt, type JWTPayload } from "jose";
import { keyedHash } from "../../lib/keyed-hash";
import type { Foundation } from "../../services";

type Purpose = "grant" | "link-ticket";

function keyFor({ settings }: Foundation, purpose: Purpose): Uint8Array {
  return base64url.decode(keyedHash(settings, "seal", purpose));
}

/** Encrypts a value so that only this server can read it, and nobody can alter it. */
export function seal(foundation: Foundation, purpose: Purpose, value: JWTPayload): Promise<string> {
  return new EncryptJWT(value)
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(keyFor(foundation, purpose));
}

/** Rejects when the value was not sealed for this purpose, or its `exp` has passed. */
export async function unseal<Value>(
  foundation: Foundation,
  purpose: Purpose,
  sealed: string,
): Promise<Value> {
  const currentDate = foundation.clock.now();
  return (await jwtDecrypt<Value>(sealed, keyFor(foundation, purpose), { currentDate })).payload;
}
