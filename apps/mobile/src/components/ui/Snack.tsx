import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { hideSnack, useSnackStore, type SnackMessage } from "@/stores/snack";
import { COLUMN_WIDTH, GUTTER, radius, shadow, space, themedStyles, useToneColors } from "@/theme";
import { LinkButton } from "./LinkButton";
import { ThemedText } from "./ThemedText";

const ICONS = { good: CircleCheck, caution: TriangleAlert, bad: CircleAlert, brand: Info };

export function Snack(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const message = useSnackStore((state) => state.message);

  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(hideSnack, message.action ? 7000 : 3500);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View role="status" style={[styles.layer, { top: top + space.sm }]}>
      {message && <SnackCard {...message} />}
    </View>
  );
}

function SnackCard({ tone, text, action }: SnackMessage): ReactElement {
  const styles = useStyles();
  const { ink } = useToneColors(tone);
  const Icon = ICONS[tone];
  return (
    // Without an action it lets taps through to the top bar that it covers.
    <View style={[styles.column, !action && styles.passive]}>
      <Animated.View entering={FadeInUp.duration(180)} style={styles.card}>
        <View style={[styles.stripe, { backgroundColor: ink }]} />
        <Icon size={20} color={ink} />
        <ThemedText variant="bodyMedium" style={styles.text}>
          {text}
        </ThemedText>
        {action && (
          <LinkButton
            variant="label"
            label={action.label}
            onPress={() => {
              hideSnack();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  column: { width: "100%", maxWidth: COLUMN_WIDTH - 2 * GUTTER },
  passive: { pointerEvents: "none" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingRight: space.md,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  stripe: { alignSelf: "stretch", width: 5 },
  text: { flex: 1, paddingVertical: space.md },
}));
