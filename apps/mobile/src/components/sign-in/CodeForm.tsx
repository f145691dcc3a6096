import { zodResolver } from "@hookform/resolvers/zod";
import { EMAIL_CODE, emailCodeSchema } from "@sustento/shared";
import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { ActionButton, FieldProblem, GlyphBox, LinkButton, ThemedText } from "@/components/ui";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useSmallPhone } from "@/hooks/useSmallPhone";
import type { CodeWait } from "@/lib/code-wait";
import { errorText, validationText } from "@/lib/error-text";
import { playHaptic } from "@/lib/haptics";
import { wrappableAddress } from "@/lib/wrappable-address";
import { isFinalRefusal } from "@/services/backend";
import { space } from "@/theme";
import { CodeCells } from "./CodeCells";
import { ResendLink } from "./ResendLink";

const resolver = zodResolver(z.object({ code: emailCodeSchema }));

interface Props {
  wait: CodeWait;
  onVerify: (code: string) => Promise<void>;
  onResend: (email: string) => Promise<void>;
  onChangeAddress: () => void;
}

export function CodeForm({ wait, onVerify, onResend, onChangeAddress }: Props): ReactElement {
  const { t } = useTranslation("signIn");
  const small = useSmallPhone();
  const cramped = useKeyboardOpen() && small;
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: "" } });
  const { field, fieldState } = useController({ control, name: "code" });
  const verifying = useMutation({
    mutationFn: onVerify,
    onError(error) {
      playHaptic("warning");
      // After a lost connection the digits may well be right, so they stay.
      if (isFinalRefusal(error)) reset();
    },
  });
  const failure = verifying.error ? errorText(verifying.error) : undefined;
  const problem = validationText(fieldState.error?.message) ?? failure;

  function submit(): void {
    if (!verifying.isPending) void handleSubmit(({ code }) => verifying.mutate(code))();
  }

  function type(digits: string): void {
    if (verifying.isPending || digits === field.value) return;
    field.onChange(digits);
    verifying.reset();
    if (digits.length === EMAIL_CODE.length) submit();
  }

  async function resend(): Promise<void> {
    await onResend(wait.email);
    verifying.reset();
    reset();
  }

  return (
    <>
      <View style={styles.intro}>
        {!cramped && <GlyphBox icon={Mail} size={64} />}
        <ThemedText role="heading" aria-level={2} variant="title" style={styles.title}>
          {t("code.title")}
        </ThemedText>
        <ThemedText ink="neutral" style={styles.centered}>
          {t("code.sentTo", { length: EMAIL_CODE.length })}
        </ThemedText>
        <View style={styles.address}>
          <ThemedText variant="label" style={styles.centered}>
            {wrappableAddress(wait.email)}
          </ThemedText>
          <LinkButton
            variant="label"
            label={t("code.change")}
            aria-label={t("code.changeLabel")}
            onPress={onChangeAddress}
          />
        </View>
      </View>
      <CodeCells digits={field.value} wrong={!!problem} onChange={type} onSubmit={submit} />
      <FieldProblem text={problem} />
      <ActionButton
        size="large"
        label={t("code.verify")}
        busy={verifying.isPending}
        onPress={submit}
        style={styles.verify}
      />
      <ResendLink sentAt={wait.sentAt} onResend={resend} />
      <ThemedText variant="small" ink="faint" style={styles.centered}>
        {t("code.help", { minutes: EMAIL_CODE.lastsMinutes })}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center" },
  title: { marginTop: space.md, marginBottom: space.sm, textAlign: "center" },
  centered: { maxWidth: "100%", textAlign: "center" },
  address: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.xs,
  },
  verify: { marginTop: space.sm },
});
