import { format } from "date-fns/format";
import { es } from "date-fns/locale/es";
import Link2Off from "lucide-react-native/icons/link-2-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LinkButton, Notice, Surface, ThemedText } from "@/components/ui";
import { useOnline } from "@/hooks/useOnline";
import { useRemovals } from "@/hooks/useRemovals";
import type { SharedLink } from "@/hooks/useSharedLinks";
import { useShareText } from "@/hooks/useShareText";
import { space } from "@/theme";

export function SharedLinkCard({
  link,
  ending,
}: {
  link: SharedLink;
  ending: boolean;
}): ReactElement {
  const { t } = useTranslation(["sharing", "common"]);
  const { revokeLink } = useRemovals();
  const shareText = useShareText();
  const online = useOnline();
  const pending = t("common:sync.pending");
  return (
    <Surface style={styles.card}>
      <ThemedText variant="rowStrong" numberOfLines={3}>
        {link.question}
      </ThemedText>
      <ThemedText variant="small" ink="faint">
        {t("list.since", { date: format(link.createdAt, "PPP", { locale: es }) })}
      </ThemedText>
      {ending ? (
        <Notice
          tone="caution"
          icon={RefreshCw}
          text={online ? pending : `${pending}. ${t("list.ending")}`}
          style={styles.pending}
        />
      ) : (
        <View style={styles.actions}>
          <LinkButton
            variant="label"
            icon={Share}
            label={t("common:actions.share")}
            onPress={() => shareText(link.url, t("copied"))}
          />
          <LinkButton
            variant="label"
            tone="bad"
            icon={Link2Off}
            label={t("revoke.action")}
            onPress={() => void revokeLink(link.id)}
          />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginBottom: space.md, paddingBottom: space.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -space.xs,
  },
  pending: { marginTop: space.xs, marginBottom: space.md },
});
