import Trash from "lucide-react-native/icons/trash";
import {
  createContext,
  memo,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { ThemedText } from "@/components/ui";
import { space, themedStyles, useColors } from "@/theme";

const Layers = createContext<Record<"row" | "action", ReactNode>>({ row: null, action: null });

function Layer({ name }: { name: "row" | "action" }): ReactNode {
  return use(Layers)[name];
}

interface TrackProps {
  control: RefObject<SwipeableMethods | null>;
  onSwiped: (swiped: boolean) => void;
}

// Swipeable rebuilds its gestures on each render, so its content arrives by context and it renders once.
const Track = memo(function Track({ control, onSwiped }: TrackProps): ReactElement {
  return (
    <Swipeable
      ref={control}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwiped(true)}
      onSwipeableClose={() => onSwiped(false)}
      renderRightActions={() => <Layer name="action" />}
    >
      <Layer name="row" />
    </Swipeable>
  );
});

interface Props {
  /** The list recycles rows, so this tells when the row has become another one. */
  id: string;
  onOpen: () => void;
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** Deleting is also a long press and a screen reader's action, for those who cannot swipe. */
export function SwipeToDelete({ id, onOpen, onDelete, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const control = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const [shownId, setShownId] = useState(id);
  if (shownId !== id) {
    setShownId(id);
    setSwiped(false);
  }

  useEffect(() => (swiped ? control.current?.reset : undefined), [swiped]);

  const remove = (): void => void onDelete().then(() => control.current?.close());

  const row = (
    <Pressable
      role="button"
      accessibilityActions={[{ name: "delete", label: t("actions.delete") }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === "delete" && remove()}
      // In a browser, a swipe ends in a press too.
      onPress={() => !swiped && onOpen()}
      onLongPress={() => !swiped && remove()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
  const action = swiped ? (
    <Pressable role="button" onPress={remove} style={styles.action}>
      <Trash size={20} color={colors.onBrand} />
      <ThemedText variant="tag" ink="onBrand" maxFontSizeMultiplier={1.2}>
        {t("actions.delete")}
      </ThemedText>
    </Pressable>
  ) : (
    <View style={styles.action} />
  );

  return (
    <Layers value={{ row, action }}>
      <Track control={control} onSwiped={setSwiped} />
    </Layers>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  pressed: { backgroundColor: colors.well },
  action: {
    width: 62,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    backgroundColor: colors.bad,
  },
}));
