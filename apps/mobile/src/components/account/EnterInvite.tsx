import { zodResolver } from "@hookform/resolvers/zod";
import { QUERIES_PER_INVITE, referralCodeSchema } from "@sustento/shared";
import Ticket from "lucide-react-native/icons/ticket";
import { useState, type ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { InviteCodeField } from "@/components/sign-in/InviteCodeField";
import { ActionButton, LinkButton, Sheet, ThemedText } from "@/components/ui";
import { useAcceptInvite } from "@/hooks/useInvites";
import { errorText, validationText } from "@/lib/error-text";

const resolver = zodResolver(z.object({ code: referralCodeSchema }));

/** Stays mounted when no longer offered, so that its sheet can slide away. */
export function EnterInvite({ offered }: { offered: boolean }): ReactElement {
  const { t } = useTranslation(["account", "signIn"]);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      {offered && (
        <LinkButton icon={Ticket} label={t("signIn:invite.have")} onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} onClose={close} title={t("invitation.title")}>
        <InviteForm onAccepted={close} />
      </Sheet>
    </>
  );
}

function InviteForm({ onAccepted }: { onAccepted: () => void }): ReactElement {
  const { t } = useTranslation("account");
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { code: "" } });
  const { field, fieldState } = useController({ control, name: "code" });
  const { mutate, isPending, isSuccess, error, reset } = useAcceptInvite(onAccepted);
  const busy = isPending || isSuccess;
  const submit = (): void => void handleSubmit(({ code }) => busy || mutate(code))();
  return (
    <>
      <ThemedText ink="neutral">
        {t("invitation.effect", { queries: QUERIES_PER_INVITE })}
      </ThemedText>
      <InviteCodeField
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          if (error) reset();
        }}
        onSubmitEditing={submit}
        problem={error ? errorText(error) : validationText(fieldState.error?.message)}
      />
      <ActionButton size="large" label={t("invitation.apply")} busy={busy} onPress={submit} />
    </>
  );
}
