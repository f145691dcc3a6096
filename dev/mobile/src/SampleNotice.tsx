import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { PressArea, ThemedText } from "@/components/ui";
import { i18n } from "@/i18n";
import { COLUMN_WIDTH, GUTTER, space, themedStyles, useColors } from "@/theme";
import texts from "./sample-notice.es.json";

const topics = String(process.env.EXPO_PUBLIC_SAMPLE_TOPICS ?? "");

i18n.addResourceBundle("es", "sample", texts);

// The app's types know only its own namespaces, and accept another key given its default.
function t(key: keyof typeof texts): string {
  return i18n.t(`sample:${key}`, { defaultValue: texts[key], topics });
}

/** A strip below the app, so that it covers nothing. Tapping it shows every topic. */
export function SampleNotice(): ReactElement | null {
  const [open, setOpen] = useState(false);
  const styles = useStyles();
  const { secondary } = useColors();
  if (!topics) return null;
  const Chevron = open ? ChevronDown : ChevronUp;
  return (
    <View role="complementary" style={styles.strip}>
      <PressArea aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <View style={styles.texts}>
          <ThemedText variant="tag" ink="neutral">
            {t("title")}
          </ThemedText>
          <ThemedText variant="small" ink="neutral" numberOfLines={open ? undefined : 1}>
            {t("topics")}
          </ThemedText>
        </View>
        <Chevron size={16} color={secondary} />
      </PressArea>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.well, paddingBottom: initialWindowMetrics?.insets.bottom },
  row: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: space.xs,
  },
  texts: { flex: 1 },
}));
