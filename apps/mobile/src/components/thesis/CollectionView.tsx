import type { Collection, Paper } from "@sustento/shared";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileDown from "lucide-react-native/icons/file-down";
import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PaperSheet } from "@/components/answer/PaperSheet";
import { ActionDock, GlyphButton, Page, TopBar } from "@/components/ui";
import { useCollectionExport } from "@/hooks/useCollectionExport";
import { useThesisEditor, type SyncStatus } from "@/hooks/useCollections";
import { showEditError } from "@/lib/thesis-errors";
import { askToConfirm } from "@/stores/confirmation";
import { space } from "@/theme";
import { CollectionFooter } from "./CollectionFooter";
import { CollectionHeader } from "./CollectionHeader";
import { CollectionMenu } from "./CollectionMenu";
import { CollectionNameSheet } from "./CollectionNameSheet";
import { LookupSheet } from "./LookupSheet";
import { ReferencePreview } from "./ReferencePreview";

type SheetName = "menu" | "rename" | "lookup" | "source";

interface Props {
  collection: Collection;
  sync: SyncStatus;
  onLeave: () => void;
}

export function CollectionView({ collection, sync, onLeave }: Props): ReactElement {
  const { t } = useTranslation(["thesis", "common"]);
  const editor = useThesisEditor();
  const { shareFile, shareText } = useCollectionExport(collection);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [source, setSource] = useState<Paper | null>(null);
  const { id, name, style, references } = collection;
  const disabled = references.length === 0;

  const control = (which: SheetName): { open: boolean; onClose: () => void } => ({
    open: sheet === which,
    onClose: () => setSheet((shown) => (shown === which ? null : shown)),
  });

  async function confirmAndDelete(): Promise<void> {
    setSheet(null);
    const confirmed = await askToConfirm({
      title: t("delete.title"),
      body: t("delete.body", { name, count: references.length }),
      confirmLabel: t("common:actions.delete"),
      destructive: true,
    });
    if (confirmed) await editor.delete(id).then(onLeave, showEditError);
  }

  const buttons = (
    <View style={styles.buttons}>
      <GlyphButton icon={Plus} label={t("lookup.title")} onPress={() => setSheet("lookup")} />
      <GlyphButton icon={Ellipsis} label={t("menu.open")} onPress={() => setSheet("menu")} />
    </View>
  );

  return (
    <Page topBar={<TopBar title={t("common:tabs.Thesis")} onBack={onLeave} trailing={buttons} />}>
      <ReferencePreview
        collection={collection}
        header={<CollectionHeader collection={collection} sync={sync} />}
        footer={
          <CollectionFooter
            collection={collection}
            onLookUp={() => setSheet("lookup")}
            onMoreFormats={() => setSheet("menu")}
          />
        }
        onShowSource={(paper) => {
          setSource(paper);
          setSheet("source");
        }}
      />
      <ActionDock
        actions={[
          { label: t("export.rtf"), icon: FileDown, disabled, onPress: () => shareFile("rtf") },
          { label: t("export.text"), icon: Share, disabled, onPress: shareText },
        ]}
      />
      <CollectionMenu
        {...control("menu")}
        collection={collection}
        onRename={() => setSheet("rename")}
        onDelete={() => void confirmAndDelete()}
      />
      <CollectionNameSheet
        {...control("rename")}
        title={t("name.rename")}
        name={name}
        action={t("common:actions.save")}
        onSave={(next) => editor.rename(id, next)}
      />
      <LookupSheet {...control("lookup")} collection={collection} />
      {source && <PaperSheet {...control("source")} paper={source} citationStyle={style} />}
    </Page>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", gap: space.sm } });
