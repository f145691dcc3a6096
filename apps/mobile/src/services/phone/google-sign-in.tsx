import { lazy, Suspense, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type * as Google from "react-native-nitro-google-signin";
import type { PlatformButtonProps, PlatformSignIn } from "../platform-sign-in";

// The library binds to its native half as it loads, and only Android builds have that half.
function loadGoogle(): Promise<typeof Google> {
  return import("react-native-nitro-google-signin");
}

const NativeButton = lazy(async () => ({ default: (await loadGoogle()).GoogleSignInButton }));

function GoogleButton({ onPress, scheme }: PlatformButtonProps): ReactElement {
  return (
    <Suspense>
      <NativeButton
        size="wide"
        disabled={false}
        signInBehavior="none"
        colorScheme={scheme}
        onPress={onPress}
        style={styles.button}
      />
    </Suspense>
  );
}

export const googleSignIn: PlatformSignIn = {
  provider: "google",
  isAvailable: () =>
    loadGoogle()
      .then(({ GoogleOneTapSignIn }) => GoogleOneTapSignIn.checkPlayServices(false))
      .then(
        () => true,
        () => false,
      ),
  Button: GoogleButton,
  async authorize({ nonce, audience }) {
    const { GoogleOneTapSignIn } = await loadGoogle();
    GoogleOneTapSignIn.configure({ webClientId: audience, nonce });
    const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (!data) return null;
    // We need only the token; otherwise the library would keep the user's profile on the phone.
    await GoogleOneTapSignIn.signOut().catch(() => undefined);
    return { idToken: data.idToken };
  },
};

const styles = StyleSheet.create({ button: { width: "100%" } });
