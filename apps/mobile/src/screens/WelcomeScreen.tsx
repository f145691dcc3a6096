import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Consent } from "@/components/sign-in/Consent";
import { FormColumn } from "@/components/sign-in/FormColumn";
import { SignInForm } from "@/components/sign-in/SignInForm";
import { WelcomeHero } from "@/components/sign-in/WelcomeHero";
import { Notice } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useOnline } from "@/hooks/useOnline";
import { useSession } from "@/hooks/useServices";
import { useSignIn } from "@/hooks/useSignIn";
import { hero, space, themedStyles } from "@/theme";

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(["signIn", "common"]);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { expired } = useSession();
  const { attempt } = useSignIn();
  const online = useOnline();
  const focused = useIsFocused();
  const [scrolled, setScrolled] = useState(false);
  useAnnouncement(expired ? t("welcome.expired") : undefined);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.canvas}>
      {focused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > space.md)}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <WelcomeHero />
        <View style={styles.body}>
          <FormColumn>
            {expired && <Notice role="alert" tone="caution" text={t("welcome.expired")} />}
            {!online && (
              <Notice role="status" tone="caution" icon={WifiOff} text={t("common:offline")} />
            )}
            {attempt.loaded && <SignInForm />}
            <Consent />
          </FormColumn>
        </View>
      </ScrollView>
      {scrolled && <View style={[styles.behindStatusBar, { height: top }]} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  body: { paddingHorizontal: space.xxl, paddingTop: space.xl },
  behindStatusBar: {
    position: "absolute",
    top: 0,
    width: "100%",
    backgroundColor: hero.gradient[0],
  },
}));
