import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CodeForm } from "@/components/sign-in/CodeForm";
import { FormColumn } from "@/components/sign-in/FormColumn";
import { Notice, Page, PageScroll, TopBar } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useSignIn } from "@/hooks/useSignIn";

export function CodeScreen(): ReactElement {
  const { t } = useTranslation("signIn");
  const { attempt, sendCode, verifyCode } = useSignIn();
  const goBack = useGoBack();
  const { email, link } = attempt.value;

  // A link can open this screen when no code was asked for.
  const pointless = attempt.loaded && !email;
  const leave = useEffectEvent(goBack);
  useEffect(() => {
    if (pointless) leave();
  }, [pointless]);

  function changeAddress(): void {
    void attempt.save({ awaitingCode: false });
    goBack();
  }

  return (
    <Page topBar={<TopBar title={t("code.screen")} onBack={changeAddress} />}>
      <PageScroll>
        {email ? (
          <FormColumn>
            {link?.email === email && <Notice text={t("code.linking")} />}
            <CodeForm
              wait={attempt.value}
              onVerify={verifyCode}
              onResend={sendCode}
              onChangeAddress={changeAddress}
            />
          </FormColumn>
        ) : null}
      </PageScroll>
    </Page>
  );
}
