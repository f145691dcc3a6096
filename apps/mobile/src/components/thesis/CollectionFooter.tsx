import { useNavigation } from "@react-navigation/native";
import type { Collection } from "@sustento/shared";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LinkButton, StatusPanel, ThemedText } from "@/components/ui";
import { useAskOption } from "@/hooks/useDrafts";
import type { ScreenProps } from "@/navigation/routes";
import { space } from "@/theme";

interface Props {
  collection: Collection;
  onLookUp: () => void;
  onMoreFormats: () => void;
}

/** What to do next: fill an empty collection, or take a full one elsewhere. */
export function CollectionFooter({ collection, onLookUp, onMoreFormats }: Props): ReactElement {
  const { t } = useTranslation("thesis");
  const navigation = useNavigation<ScreenProps<"Collection">["navigation"]>();
  const [, setThesisMode] = useAskOption("thesisMode");

  function askInThesisMode(): void {
    setThesisMode(true);
    navigation.popTo("Tabs", { screen: "Ask" });
  }

  if (collection.references.length === 0) {
    return (
      <>
        <StatusPanel
          icon={BookmarkPlus}
          title={t("collection.empty.title")}
          body={t("collection.empty.body")}
          action={{ label: t("collection.empty.ask"), onPress: askInThesisMode }}
        />
        <LinkButton
          variant="label"
          label={t("lookup.open")}
          onPress={onLookUp}
          style={styles.second}
        />
      </>
    );
  }
  return (
    <View style={styles.notes}>
      {collection.style === "apa7" && (
        <ThemedText variant="small" ink="neutral" style={styles.note}>
          {t("collection.apaOrder")}
        </ThemedText>
      )}
      <LinkButton label={t("export.more")} onPress={onMoreFormats} />
    </View>
  );
}

const styles = StyleSheet.create({
  second: { marginTop: -space.lg },
  notes: { paddingTop: space.xs },
  note: { paddingTop: space.sm, paddingHorizontal: space.lg, textAlign: "center" },
});
