import { FlashList } from "@shopify/flash-list";
import Link from "lucide-react-native/icons/link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SharedLinkCard } from "@/components/sharing/SharedLinkCard";
import {
  ListCell,
  ListFailure,
  ListLoading,
  Notice,
  Page,
  StatusPanel,
  TopBar,
} from "@/components/ui";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { useGoBack } from "@/hooks/useGoBack";
import { useSharedLinks } from "@/hooks/useSharedLinks";
import { GUTTER, space } from "@/theme";

export function SharedLinksScreen(): ReactElement {
  const { t } = useTranslation("sharing");
  const links = useSharedLinks();
  const goBack = useGoBack();
  const paddingBottom = useBottomClearance();

  function withoutLinks(): ReactElement {
    if (links.data)
      return <StatusPanel icon={Link} title={t("list.emptyTitle")} body={t("list.emptyBody")} />;
    if (links.isError || links.isPaused)
      return <ListFailure title={t("list.failed")} onRetry={() => void links.refetch()} />;
    return <ListLoading rowHeight={116} />;
  }

  return (
    <Page topBar={<TopBar title={t("list.title")} onBack={goBack} />}>
      <FlashList
        data={links.data}
        keyExtractor={(link) => link.id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => <SharedLinkCard link={item} ending={item.ending} />}
        ListHeaderComponent={<Notice text={t("list.intro")} style={styles.intro} />}
        ListEmptyComponent={withoutLinks()}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ intro: { marginTop: space.xs, marginBottom: space.md } });
