import Trash from "lucide-react-native/icons/trash";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { ThemedText } from "@/components/ui";
import { space, themedStyles, useColors } from "@/theme";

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
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const swiped = swipedId === id;
  if (swipedId !== null && !swiped) setSwipedId(null);

  useEffect(() => (swiped ? swipeable.current?.reset : undefined), [swiped]);

  const remove = (): void => void onDelete().then(() => swipeable.current?.close());

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedId(id)}
      onSwipeableClose={() => setSwipedId(null)}
      renderRightActions={() => (
        <Pressable
          role="button"
          aria-hidden={!swiped}
          disabled={!swiped}
          onPress={remove}
          style={styles.action}
        >
          {swiped && (
            <>
              <Trash size={20} color={colors.onBrand} />
              <ThemedText variant="tag" ink="onBrand" maxFontSizeMultiplier={1.4}>
                {t("actions.delete")}
              </ThemedText>
            </>
          )}
        </Pressable>
      )}
    >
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
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  pressed: { backgroundColor: colors.well },
  action: {
    minWidth: 62,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    backgroundColor: colors.bad,
  },
}));
