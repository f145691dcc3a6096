import type { PlatformSignIn } from "../platform-sign-in";

export function createPlatformSignIn(): PlatformSignIn | null {
  return null;
}
