import { maskIdentifiers, shownQuestion, type Query } from "@sustento/shared";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Share from "lucide-react-native/icons/share";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton, FieldProblem, Notice, Sheet, Surface, ThemedText } from "@/components/ui";
import { useMakeLink } from "@/hooks/useMakeLink";
import { useOnline } from "@/hooks/useOnline";
import { useShareText } from "@/hooks/useShareText";
import { errorText } from "@/lib/error-text";
import { space } from "@/theme";

interface Props {
  open: boolean;
  onClose: () => void;
  query: Query;
}

/** Shows the owner what will be public, then makes the link and shares it. */
export function ShareAnswerSheet({ open, onClose, query }: Props): ReactElement {
  const { t } = useTranslation("sharing");
  return (
    <Sheet open={open} onClose={onClose} title={t("sheet.title")} subtitle={t("sheet.subtitle")}>
      <PublicPreview query={query} onClose={onClose} />
    </Sheet>
  );
}

function PublicPreview({ query, onClose }: Omit<Props, "open">): ReactElement {
  const { t } = useTranslation("sharing");
  const online = useOnline();
  const link = useMakeLink();
  const shareText = useShareText();
  const question = shownQuestion(query);
  const publicQuestion = maskIdentifiers(question);
  const failure = link.error ? errorText(link.error) : undefined;

  function onSuccess(url: string): void {
    onClose();
    shareText(url, t("copied"));
  }

  return (
    <>
      <View style={styles.group}>
        <Surface style={styles.group}>
          <ThemedText variant="overline" ink="faint">
            {t("sheet.question")}
          </ThemedText>
          <ThemedText variant="answer">{publicQuestion}</ThemedText>
        </Surface>
        <Notice
          tone="caution"
          icon={ShieldAlert}
          text={t(publicQuestion === question ? "sheet.check" : "sheet.masked")}
        />
        <Notice tone="neutral" icon={Eye} text={t("sheet.shown")} />
        <Notice tone="neutral" icon={EyeOff} text={t("sheet.hidden")} />
      </View>
      <FieldProblem text={online ? failure : t("sheet.offline")} />
      <ActionButton
        size="large"
        icon={Share}
        label={t("sheet.action")}
        disabled={!online}
        busy={link.isPending}
        onPress={() => link.mutate(query.id, { onSuccess })}
      />
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
