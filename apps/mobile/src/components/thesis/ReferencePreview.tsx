import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { bibliography, referenceRecord, type Collection, type Paper } from "@sustento/shared";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListCell } from "@/components/ui";
import { useDragToReorder } from "@/hooks/useDragToReorder";
import { useReferenceEdits } from "@/hooks/useReferenceEdits";
import { useRevealRow } from "@/hooks/useRevealRow";
import { GUTTER, space } from "@/theme";
import { LiftedReference } from "./LiftedReference";
import { ReferenceActions } from "./ReferenceActions";
import { ReferenceLine, type ListedReference } from "./ReferenceLine";
import { ReferenceRow } from "./ReferenceRow";

// Left on, the list would scroll after a moved reference.
const NO_ANCHORING = { disabled: true };

interface Props {
  collection: Collection;
  header: ReactElement;
  footer: ReactElement;
  onShowSource: (paper: Paper) => void;
}

export function ReferencePreview({
  collection,
  header,
  footer,
  onShowSource,
}: Props): ReactElement {
  const { style, references } = collection;
  const list = useRef<FlashListRef<ListedReference>>(null);
  const [tappedId, setTappedId] = useState<string | null>(null);
  const { move, remove } = useReferenceEdits(collection.id);
  const reordering = useDragToReorder(list, move);
  const entries = useMemo(() => {
    const records = references.map((each) => ({ ...referenceRecord(each.paper), ...each }));
    return bibliography(records, style);
  }, [references, style]);
  const tappedIndex = entries.findIndex(({ record }) => record.id === tappedId);
  useRevealRow(list, tappedId, tappedIndex);

  // A drag is over in the very render that shows the new order.
  const lifted = reordering.drag && entries[reordering.drag.from];
  const drag = lifted?.record.id === reordering.drag?.id ? reordering.drag : null;

  /** Scrolls along, so that the button stays under the finger for the next tap. */
  async function swap(id: string, index: number, step: 1 | -1): Promise<void> {
    const passed = list.current?.getLayout(index + step)?.height ?? 0;
    const offset = Math.max(0, (list.current?.getAbsoluteLastScrollOffset() ?? 0) + step * passed);
    await move(id, index + step);
    list.current?.scrollToOffset({ offset, animated: false });
  }

  function renderRow({ item, index }: { item: ListedReference; index: number }): ReactElement {
    const { id, paper } = item.record;
    return (
      <ReferenceRow
        entry={item}
        citationStyle={style}
        index={index}
        count={entries.length}
        drag={drag}
        dragControls={reordering.controls}
        onPress={() => setTappedId(id === tappedId ? null : id)}
        actions={
          id === tappedId && (
            <ReferenceActions
              movable={style === "vancouver"}
              up={index > 0 ? () => void swap(id, index, -1) : undefined}
              down={index < entries.length - 1 ? () => void swap(id, index, 1) : undefined}
              source={() => onShowSource(paper)}
              remove={() => void remove(id)}
            />
          )
        }
      />
    );
  }

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={entries}
        renderItem={renderRow}
        keyExtractor={({ record }) => record.id}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={NO_ANCHORING}
        contentContainerStyle={styles.content}
      />
      {drag && lifted && (
        <LiftedReference top={reordering.liftedTop}>
          <ReferenceLine marked entry={lifted} citationStyle={style} position={drag.to} />
        </LiftedReference>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { paddingHorizontal: GUTTER, paddingTop: space.xs, paddingBottom: space.sm },
});
