import { useNavigation } from "@react-navigation/native";
import Ticket from "lucide-react-native/icons/ticket";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkButton } from "@/components/ui";
import { useSignIn } from "@/hooks/useSignIn";
import { isWorthResuming, waitForCode } from "@/lib/code-wait";
import { EmailForm } from "./EmailForm";
import { OptionalInvite } from "./OptionalInvite";
import { PlatformButton } from "./PlatformButton";

/** Mount it once the stored attempt has loaded. */
export function SignInForm(): ReactElement {
  const { t } = useTranslation("signIn");
  const navigation = useNavigation();
  const { attempt, sendCode } = useSignIn();
  const [unfolded, setUnfolded] = useState(false);
  const { email, referralCode } = attempt.value;
  const showsInvite = unfolded || referralCode !== "";
  const openCode = (): void => navigation.navigate("Code");

  const resume = useEffectEvent(() => {
    if (navigation.isFocused() && isWorthResuming(attempt.value)) openCode();
  });
  useEffect(() => resume(), []);

  function changeInvite(code: string): void {
    setUnfolded(true);
    void attempt.save({ referralCode: code });
  }

  return (
    <>
      <EmailForm
        label={t("email.label")}
        initialEmail={email}
        onSend={(address) => sendCode(address).then(openCode)}
        onHaveCode={(address) => attempt.save(waitForCode(address)).then(openCode)}
      >
        {() => showsInvite && <OptionalInvite code={referralCode} onChange={changeInvite} />}
      </EmailForm>
      <PlatformButton onCodeNeeded={openCode} />
      {!showsInvite && (
        <LinkButton
          variant="label"
          icon={Ticket}
          label={t("invite.have")}
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  );
}
