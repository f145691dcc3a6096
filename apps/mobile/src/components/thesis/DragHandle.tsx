import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { DragControls } from "@/hooks/useDragToReorder";
import { TOUCH_TARGET, useColors } from "@/theme";

// Under the distance at which a scroll view claims the touch.
const SLACK = 2;

interface Props {
  id: string;
  index: number;
  controls: DragControls;
}

/** Hidden from screen readers, which reorder with Subir and Bajar. */
export function DragHandle({ id, index, controls }: Props): ReactElement {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(SLACK)
    .onBegin(({ absoluteY }) => controls.touch(absoluteY))
    .onStart(() => controls.lift(id, index))
    .onUpdate(({ absoluteY }) => controls.follow(absoluteY))
    .onEnd((_event, completed) => controls.drop(completed));
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} testID="drag-handle">
        <Grip />
      </View>
    </GestureDetector>
  );
}

export function Grip(): ReactElement {
  const { faint } = useColors();
  return (
    <View style={styles.grip}>
      <GripVertical size={20} color={faint} />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: { width: TOUCH_TARGET, height: 52, alignItems: "center", justifyContent: "center" },
});
