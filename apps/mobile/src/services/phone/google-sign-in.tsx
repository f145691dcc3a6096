import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type * as Google from "react-native-nitro-google-signin";
import type { PlatformButtonProps, PlatformSignIn } from "../platform-sign-in";

// The library binds to its native half as it loads, and only Android builds have that half.
function loadGoogle(): typeof Google {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro runs it on first use
  return require("react-native-nitro-google-signin") as typeof Google;
}

function GoogleButton({ onPress, scheme }: PlatformButtonProps): ReactElement {
  const { GoogleSignInButton } = loadGoogle();
  return (
    <GoogleSignInButton
      size="wide"
      disabled={false}
      signInBehavior="none"
      colorScheme={scheme}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export const googleSignIn: PlatformSignIn = {
  provider: "google",
  async isAvailable() {
    try {
      await loadGoogle().GoogleOneTapSignIn.checkPlayServices(false);
      return true;
    } catch {
      return false;
    }
  },
  Button: GoogleButton,
  async authorize({ nonce, audience }) {
    const { GoogleOneTapSignIn } = loadGoogle();
    GoogleOneTapSignIn.configure({ webClientId: audience, nonce });
    const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (!data) return null;
    // We need only the token; otherwise the library would keep the user's profile on the phone.
    await GoogleOneTapSignIn.signOut().catch(() => undefined);
    return { idToken: data.idToken };
  },
};

const styles = StyleSheet.create({ button: { width: "100%" } });
