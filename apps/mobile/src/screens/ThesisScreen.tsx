import { useNavigation } from "@react-navigation/native";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CollectionCard } from "@/components/thesis/CollectionCard";
import { CollectionNameSheet } from "@/components/thesis/CollectionNameSheet";
import {
  GlyphButton,
  ListFailure,
  ListLoading,
  Page,
  PageScroll,
  StatusPanel,
  TopBar,
} from "@/components/ui";
import { useCollections, useThesisEditor } from "@/hooks/useCollections";
import { space } from "@/theme";

export function ThesisScreen(): ReactElement {
  const { t } = useTranslation(["thesis", "common"]);
  const navigation = useNavigation();
  const editor = useThesisEditor();
  const { state, collections, syncStatus, refresh } = useCollections();
  const [naming, setNaming] = useState(false);
  const startNaming = (): void => setNaming(true);
  const show = (id: string): void => navigation.navigate("Collection", { id });
  const isPanel = state !== "loading" && collections.length === 0;

  return (
    <Page
      topBar={
        <TopBar
          title={t("common:tabs.Thesis")}
          trailing={<GlyphButton icon={Plus} label={t("name.new")} onPress={startNaming} />}
        />
      }
    >
      <PageScroll contentContainerStyle={isPanel ? styles.centered : styles.cards}>
        {state === "loading" && <ListLoading rowHeight={80} />}
        {state === "failed" && <ListFailure title={t("failed")} onRetry={() => void refresh()} />}
        {state === "ready" && isPanel && (
          <StatusPanel
            icon={GraduationCap}
            title={t("empty.title")}
            body={t("empty.body")}
            action={{ label: t("name.create"), icon: Plus, onPress: startNaming }}
          />
        )}
        {state === "ready" &&
          collections.map((collection) => (
            <CollectionCard
              key={collection.id}
              collection={collection}
              unsynced={syncStatus(collection.id) === "pending"}
              onPress={() => show(collection.id)}
            />
          ))}
      </PageScroll>
      <CollectionNameSheet
        open={naming}
        onClose={() => setNaming(false)}
        title={t("name.new")}
        action={t("name.create")}
        onSave={(name) => editor.create(name).then(show)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  centered: { justifyContent: "center" },
});
