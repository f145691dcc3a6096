import { zodResolver } from "@hookform/resolvers/zod";
import { emailSchema, MONTHLY_ALLOWANCE } from "@sustento/shared";
import { useMutation } from "@tanstack/react-query";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement, ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { Trans, useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";
import { ActionButton, LabeledField, LinkButton, ThemedText } from "@/components/ui";
import { errorText, validationText } from "@/lib/error-text";
import { isRefusal } from "@/services/backend";

const resolver = zodResolver(z.object({ email: emailSchema }));

interface Props {
  label: string;
  initialEmail: string;
  onSend: (email: string) => Promise<void>;
  /** Offered when a limit refuses another mail, since an earlier code may still work. */
  onHaveCode: (email: string) => Promise<void>;
  /** What goes between the field and the button, given the address once it is valid. */
  children: (email: string | undefined) => ReactNode;
}

export function EmailForm({
  label,
  initialEmail,
  onSend,
  onHaveCode,
  children,
}: Props): ReactElement {
  const { t } = useTranslation("signIn");
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({ control, name: "email" });
  const sending = useMutation({ mutationFn: onSend });
  const failure = sending.error ? errorText(sending.error) : undefined;

  function submit(): void {
    if (sending.isPending) return;
    void handleSubmit(({ email }) => {
      // A screen that opens under a keyboard already shown makes no room for it.
      Keyboard.dismiss();
      field.onChange(email);
      sending.mutate(email);
    })();
  }

  return (
    <>
      <LabeledField
        label={label}
        icon={Mail}
        placeholder={t("email.placeholder")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          if (sending.isError) sending.reset();
        }}
        onSubmitEditing={submit}
        problem={validationText(fieldState.error?.message) ?? failure}
      />
      <ThemedText variant="small" ink="neutral">
        <Trans
          t={t}
          i18nKey="email.studentHint"
          values={{ allowance: MONTHLY_ALLOWANCE.student }}
          components={{ strong: <ThemedText variant="smallStrong" ink="neutral" /> }}
        />
      </ThemedText>
      {children(emailSchema.safeParse(field.value).data)}
      <ActionButton
        size="large"
        label={t("email.send")}
        trailingIcon={ArrowRight}
        busy={sending.isPending}
        onPress={submit}
      />
      {sending.isError && isRefusal(sending.error, "rate_limited") && (
        <LinkButton
          variant="label"
          label={t("email.haveCode")}
          onPress={() => void onHaveCode(sending.variables)}
        />
      )}
    </>
  );
}
