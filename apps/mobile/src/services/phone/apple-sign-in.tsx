import * as Apple from "expo-apple-authentication";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { PlatformButtonProps, PlatformSignIn } from "../platform-sign-in";

const HEIGHT = 52;

function AppleButton({ onPress, scheme }: PlatformButtonProps): ReactElement {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle[scheme === "dark" ? "WHITE" : "BLACK"]}
      cornerRadius={HEIGHT / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function nullIfCancelled(error: { code?: string } & Error): null {
  if (error.code === "ERR_REQUEST_CANCELED") return null;
  throw error;
}

export const appleSignIn: PlatformSignIn = {
  provider: "apple",
  isAvailable: Apple.isAvailableAsync,
  Button: AppleButton,
  async authorize({ nonce }) {
    const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
    const credential = await Apple.signInAsync({ nonce, requestedScopes }).catch(nullIfCancelled);
    if (!credential?.identityToken) return null;
    return {
      idToken: credential.identityToken,
      authorizationCode: credential.authorizationCode ?? undefined,
    };
  },
};

const styles = StyleSheet.create({ button: { height: HEIGHT } });
