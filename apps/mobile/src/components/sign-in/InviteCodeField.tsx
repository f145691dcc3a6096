import { cleanReferralCode, REFERRAL_CODE_LENGTH } from "@sustento/shared";
import Ticket from "lucide-react-native/icons/ticket";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LabeledField } from "@/components/ui";

interface Props extends Omit<ComponentProps<typeof LabeledField>, "label"> {
  onChangeText: (text: string) => void;
}

export function InviteCodeField({ onChangeText, ...rest }: Props): ReactElement {
  const { t } = useTranslation("signIn");
  return (
    <LabeledField
      {...rest}
      label={t("invite.label")}
      icon={Ticket}
      placeholder={t("invite.placeholder")}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      // Only pasted text is rewritten: doing so at each key makes Android keyboards repeat letters.
      onChangeText={(text) =>
        onChangeText(text.length > REFERRAL_CODE_LENGTH ? cleanReferralCode(text) : text)
      }
    />
  );
}
