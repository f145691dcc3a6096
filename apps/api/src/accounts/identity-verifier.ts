export interface IdentityVerifier {
  verify(idToken: string): Promise<{ subject: string }>;
}

/** A provider without settings is absent, and its sign-in is off. */
export type IdentityVerifiers = Partial<Record<"apple" | "google", IdentityVerifier>>;
