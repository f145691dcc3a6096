import { useIsFocused } from "@react-navigation/native";
import FolderX from "lucide-react-native/icons/folder-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CollectionView } from "@/components/thesis/CollectionView";
import { ListFailure, ListLoading, Page, PageScroll, StatusPanel, TopBar } from "@/components/ui";
import { useCollections } from "@/hooks/useCollections";
import type { ScreenProps } from "@/navigation/routes";

export function CollectionScreen({ navigation, route }: ScreenProps<"Collection">): ReactElement {
  const { t } = useTranslation(["thesis", "common"]);
  const { state, collections, syncStatus, refresh } = useCollections();
  // Sliding away after its own deletion, the screen has nothing to explain.
  const staying = useIsFocused();
  const { id } = route.params;
  const collection = collections.find((each) => each.id === id);
  const leave = (): void => navigation.popTo("Tabs", { screen: "Thesis" });

  if (collection)
    return (
      <CollectionView key={id} collection={collection} sync={syncStatus(id)} onLeave={leave} />
    );

  return (
    <Page topBar={<TopBar title={t("common:tabs.Thesis")} onBack={leave} />}>
      <PageScroll>
        {state === "loading" && <ListLoading rowHeight={132} />}
        {state === "failed" && <ListFailure title={t("failed")} onRetry={() => void refresh()} />}
        {state === "ready" && staying && (
          <StatusPanel
            tone="caution"
            icon={FolderX}
            title={t("collection.gone.title")}
            body={t("collection.gone.body")}
            action={{ label: t("collection.gone.action"), onPress: leave }}
          />
        )}
      </PageScroll>
    </Page>
  );
}
