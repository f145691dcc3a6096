import type { IdentityProvider } from "@sustento/shared";
import type { ComponentType } from "react";

export interface PlatformButtonProps {
  onPress: () => void;
  scheme: "light" | "dark";
}

export interface PlatformSignIn {
  provider: IdentityProvider;
  isAvailable(): Promise<boolean>;
  /** Each provider requires its own artwork. */
  Button: ComponentType<PlatformButtonProps>;
  /** Null when the user backs out. */
  authorize(request: {
    nonce: string;
    audience: string;
  }): Promise<{ idToken: string; authorizationCode?: string } | null>;
}
