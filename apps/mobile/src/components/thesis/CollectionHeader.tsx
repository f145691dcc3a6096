import { CITATION_STYLES, type Collection } from "@sustento/shared";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import LibraryBig from "lucide-react-native/icons/library-big";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  BrandPanel,
  GlyphBox,
  GroupLabel,
  Notice,
  Segments,
  ThemedText,
  ToneTag,
} from "@/components/ui";
import { useThesisEditor, type SyncStatus } from "@/hooks/useCollections";
import { showEditError } from "@/lib/thesis-errors";
import { space } from "@/theme";

const SYNC_ICONS = { synced: Check, syncing: RefreshCw, pending: CloudOff };
const ROOM_FOR_THE_EMBLEM = 360;

interface Props {
  collection: Collection;
  sync: SyncStatus;
}

export function CollectionHeader({ collection, sync }: Props): ReactElement {
  const { t } = useTranslation("thesis");
  const { width, fontScale } = useWindowDimensions();
  const editor = useThesisEditor();
  const { id, name, style, references } = collection;
  const retracted = references.filter(({ paper }) => paper.retracted).length;
  return (
    <>
      <View style={styles.stack}>
        <BrandPanel style={styles.hero}>
          <View style={styles.heading}>
            <View style={styles.words}>
              <ThemedText variant="overline" ink="onHeroSoft">
                {t("collection.overline")}
              </ThemedText>
              <ThemedText role="heading" aria-level={2} variant="question" ink="onHero">
                {name}
              </ThemedText>
            </View>
            {width / fontScale >= ROOM_FOR_THE_EMBLEM && (
              <GlyphBox onHero icon={GraduationCap} size={56} />
            )}
          </View>
          <View style={styles.tags}>
            <ToneTag onHero icon={LibraryBig} label={t("count", { count: references.length })} />
            <ToneTag onHero icon={SYNC_ICONS[sync]} label={t(`sync.${sync}`)} />
          </View>
        </BrandPanel>
        {retracted > 0 && (
          <Notice
            tone="bad"
            icon={TriangleAlert}
            text={t("collection.retracted", { count: retracted })}
          />
        )}
        <Segments
          label={t("styles.label")}
          options={CITATION_STYLES.map((value) => ({ value, label: t(`styles.${value}`) }))}
          value={style}
          onChange={(next) => next !== style && void editor.setStyle(id, next).catch(showEditError)}
        />
      </View>
      {references.length > 0 && <GroupLabel label={t(`collection.preview.${style}`)} />}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  hero: { gap: space.md },
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1, gap: space.xs },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
