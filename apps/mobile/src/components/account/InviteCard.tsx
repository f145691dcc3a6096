import { PAGE_PATHS, QUERIES_PER_INVITE, type Account } from "@sustento/shared";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton, Surface, ThemedText } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import { useShareText } from "@/hooks/useShareText";
import { space } from "@/theme";
import { InviteProgress } from "./InviteProgress";

export function InviteCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation("account");
  const { backend } = useServices();
  const shareText = useShareText();
  const code = account.referralCode;
  const url = `${backend.url}${PAGE_PATHS.invite}/${code}`;
  return (
    <Surface style={styles.card}>
      <View style={styles.offer}>
        <View style={styles.words}>
          <ThemedText selectable variant="question" style={styles.code}>
            {code}
          </ThemedText>
          <ThemedText variant="small" ink="neutral">
            {t("invites.reward", { queries: QUERIES_PER_INVITE })}
          </ThemedText>
        </View>
        <ActionButton
          look="tinted"
          icon={Share}
          label={t("invites.share")}
          onPress={() => shareText(t("invites.message", { code, url }), t("invites.copied"))}
          style={styles.share}
        />
      </View>
      <InviteProgress invites={account.invites} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  offer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  // Beside the button the words take all the spare room; wrapped below them, the button does.
  words: { flexGrow: 100, flexShrink: 1 },
  share: { flexGrow: 1 },
  code: { fontSize: 20, letterSpacing: 2 },
});
