import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldProblem, LinkButton } from "@/components/ui";
import { useResendWait } from "@/hooks/useResendWait";
import { errorText } from "@/lib/error-text";
import { showSnack } from "@/stores/snack";

interface Props {
  sentAt: number;
  onResend: () => Promise<void>;
}

export function ResendLink({ sentAt, onResend }: Props): ReactElement {
  const { t } = useTranslation("signIn");
  const wait = useResendWait(sentAt);
  const { mutate, isPending, error } = useMutation({
    mutationFn: onResend,
    onSuccess: () => showSnack({ tone: "good", text: t("code.resent") }),
  });
  const time = `${Math.floor(wait / 60)}:${String(wait % 60).padStart(2, "0")}`;
  return (
    <>
      <LinkButton
        variant="label"
        label={wait > 0 ? t("code.resendIn", { time }) : t("code.resend")}
        disabled={wait > 0 || isPending}
        onPress={() => mutate()}
      />
      <FieldProblem text={error ? errorText(error) : undefined} />
    </>
  );
}
