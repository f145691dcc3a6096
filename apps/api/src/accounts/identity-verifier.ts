import type { IdentityProvider } from "@sustento/shared";

export interface Identity {
  subject: string;
  nonce: string;
  email: string | undefined;
  /** Whether the provider's word shows that this person reads that mailbox today. */
  emailProven: boolean;
}

export interface IdentityVerifier {
  /** Whom the phone must ask the token to be issued to. */
  audience: string;
  /** Null for a token that is not valid. Rejects when the provider's keys cannot be fetched. */
  verify(idToken: string): Promise<Identity | null>;
  /** For a provider whose grant must be revoked when the account is deleted. */
  grants?: {
    redeem(authorizationCode: string): Promise<string>;
    revoke(grant: string): Promise<void>;
  };
}

/** A provider without settings is absent, and its sign-in is off. */
export type IdentityVerifiers = Partial<Record<IdentityProvider, IdentityVerifier>>;
