import { isStudentAddress } from "@sustento/shared";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmailForm } from "@/components/sign-in/EmailForm";
import { BrandPanel, Notice, ThemedText } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { useChangeEmail } from "@/hooks/useChangeEmail";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { waitForCode } from "@/lib/code-wait";
import { wrappableAddress } from "@/lib/wrappable-address";
import { space } from "@/theme";

export function NewEmailForm(): ReactElement {
  const { t } = useTranslation("account");
  const { attempt, sendCode } = useChangeEmail();
  const current = useAccount().data?.email;
  const typing = useKeyboardOpen();
  const losesStudent = (email: string): boolean =>
    !!current && isStudentAddress(current) && !isStudentAddress(email);
  return (
    <>
      <BrandPanel style={[styles.hero, typing && styles.hidden]}>
        {current ? (
          <>
            <ThemedText variant="overline" ink="onHero">
              {t("changeEmail.current")}
            </ThemedText>
            <ThemedText variant="heading" ink="onHero">
              {wrappableAddress(current)}
            </ThemedText>
          </>
        ) : null}
        <ThemedText ink="onHeroSoft">{t("changeEmail.keeps")}</ThemedText>
      </BrandPanel>
      <EmailForm
        label={t("changeEmail.label")}
        initialEmail={attempt.value.email}
        onSend={sendCode}
        onHaveCode={(email) => attempt.save(waitForCode(email))}
      >
        {(email) =>
          !!email &&
          losesStudent(email) && (
            <Notice
              role="status"
              tone="caution"
              icon={TriangleAlert}
              text={t("changeEmail.losesStudent")}
            />
          )
        }
      </EmailForm>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, marginBottom: space.md },
  hidden: { display: "none" },
});
