import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NewEmailForm } from "@/components/account/NewEmailForm";
import { CodeForm } from "@/components/sign-in/CodeForm";
import { FormColumn } from "@/components/sign-in/FormColumn";
import { Page, PageScroll, TopBar } from "@/components/ui";
import { useChangeEmail } from "@/hooks/useChangeEmail";
import { useGoBack } from "@/hooks/useGoBack";

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation("account");
  const { attempt, sendCode, verifyCode } = useChangeEmail();
  const goBack = useGoBack();
  return (
    <Page topBar={<TopBar title={t("changeEmail.title")} onBack={goBack} />}>
      <PageScroll>
        <FormColumn>
          {attempt.value.awaitingCode ? (
            <CodeForm
              wait={attempt.value}
              onVerify={(code) => verifyCode(code).then(goBack)}
              onResend={sendCode}
              onChangeAddress={() => void attempt.save({ awaitingCode: false })}
            />
          ) : (
            attempt.loaded && <NewEmailForm />
          )}
        </FormColumn>
      </PageScroll>
    </Page>
  );
}
