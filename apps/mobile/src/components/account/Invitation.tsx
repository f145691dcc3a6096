import { QUERIES_PER_INVITE } from "@sustento/shared";
import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormColumn } from "@/components/sign-in/FormColumn";
import {
  ActionButton,
  BrandPanel,
  FieldProblem,
  GlassInset,
  GlyphBox,
  LinkButton,
  Notice,
  ThemedText,
} from "@/components/ui";
import { useAcceptInvite } from "@/hooks/useInvites";
import { useSession } from "@/hooks/useServices";
import { useSignIn } from "@/hooks/useSignIn";
import { errorText } from "@/lib/error-text";
import { isFinalRefusal } from "@/services/backend";
import { space } from "@/theme";

interface Props {
  code: string;
  onDone: () => void;
}

export function Invitation({ code, onDone }: Props): ReactElement {
  const { t } = useTranslation(["account", "signIn"]);
  const Accept = useSession().space ? AcceptNow : AcceptAtSignIn;
  return (
    <FormColumn>
      <BrandPanel style={styles.hero}>
        <GlyphBox onHero icon={Gift} size={56} />
        <ThemedText role="heading" aria-level={2} variant="title" ink="onHero">
          {t("invitation.heading")}
        </ThemedText>
        <ThemedText ink="onHeroSoft">{t("invitation.about")}</ThemedText>
        <GlassInset style={styles.ticket}>
          <ThemedText variant="overline" ink="onHero">
            {t("signIn:invite.label")}
          </ThemedText>
          <ThemedText selectable variant="question" ink="onHero" style={styles.code}>
            {code}
          </ThemedText>
        </GlassInset>
      </BrandPanel>
      <Notice text={t("invitation.effect", { queries: QUERIES_PER_INVITE })} />
      <Accept code={code} onDone={onDone} />
      <LinkButton variant="label" label={t("invitation.decline")} onPress={onDone} />
    </FormColumn>
  );
}

function AcceptNow({ code, onDone }: Props): ReactElement {
  const { t } = useTranslation("account");
  const { mutate, isPending, error } = useAcceptInvite(onDone);
  return (
    <>
      <FieldProblem text={error ? errorText(error) : undefined} />
      <ActionButton
        size="large"
        label={t("invitation.accept")}
        busy={isPending}
        disabled={isFinalRefusal(error)}
        onPress={() => mutate(code)}
      />
    </>
  );
}

function AcceptAtSignIn({ code, onDone }: Props): ReactElement {
  const { t } = useTranslation("account");
  const { attempt } = useSignIn();
  return (
    <ActionButton
      size="large"
      label={t("invitation.accept")}
      busy={!attempt.loaded}
      onPress={() => void attempt.save({ referralCode: code }).then(onDone)}
    />
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md },
  ticket: { alignItems: "center", gap: space.xs },
  code: { fontSize: 22, lineHeight: 28, letterSpacing: 3 },
});
