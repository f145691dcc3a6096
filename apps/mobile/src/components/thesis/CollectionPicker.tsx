import type { Collection } from "@sustento/shared";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GroupLabel, Surface, ThemedText } from "@/components/ui";
import { space } from "@/theme";
import { TickRow } from "./TickRow";

const SHOWN_AT_FIRST = 3;

interface Props {
  collections: Collection[];
  /** Null stands for a new collection. */
  pickedId: string | null;
  onPick: (id: string | null) => void;
  nameField: ReactNode;
}

export function CollectionPicker({
  collections,
  pickedId,
  onPick,
  nameField,
}: Props): ReactElement {
  const { t } = useTranslation("thesis");
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const showAll = { label: t("add.allCollections"), onPress: () => setShown(Infinity) };
  return (
    <View>
      <GroupLabel
        label={t("collection.overline")}
        link={collections.length > shown ? showAll : undefined}
      />
      <Surface rows role="radiogroup" aria-label={t("collection.overline")}>
        {collections.slice(0, shown).map(({ id, name }) => (
          <TickRow key={id} role="radio" ticked={id === pickedId} onPress={() => onPick(id)}>
            <ThemedText variant="rowStrong" numberOfLines={2}>
              {name}
            </ThemedText>
          </TickRow>
        ))}
        <TickRow role="radio" ticked={!pickedId} onPress={() => onPick(null)}>
          <ThemedText variant="label" ink="brand">
            {t("name.new")}
          </ThemedText>
        </TickRow>
      </Surface>
      {!pickedId && <View style={styles.name}>{nameField}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ name: { paddingTop: space.lg } });
