import { EMERGENCY_LINES, EMERGENCY_NUMBERS, type EmergencyKind } from "@sustento/shared";
import Phone from "lucide-react-native/icons/phone";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton, ThemedText } from "@/components/ui";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { dial } from "@/lib/dial";
import { radius, space, themedStyles, TOUCH_TARGET, useColors } from "@/theme";

export function EmergencyAdvice({ kind }: { kind: EmergencyKind }): ReactElement {
  const { t } = useTranslation("advice");
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(t(`${kind}.title`));
  return (
    <View role="alert" style={styles.card}>
      <View style={styles.heading}>
        <Siren size={20} color={colors.bad} />
        <ThemedText role="heading" aria-level={2} variant="label" ink="bad" style={styles.title}>
          {t(`${kind}.title`)}
        </ThemedText>
      </View>
      <ThemedText variant="small">{t(`${kind}.body`)}</ThemedText>
      <View style={styles.lines}>
        {EMERGENCY_LINES[kind].map((line) => (
          <ActionButton
            key={line}
            look="danger"
            icon={Phone}
            label={t(`lines.${line}`, { number: EMERGENCY_NUMBERS[line] })}
            onPress={() => dial(EMERGENCY_NUMBERS[line])}
            style={styles.line}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.bad,
    backgroundColor: colors.badTint,
  },
  heading: { flexDirection: "row", gap: space.sm },
  title: { flex: 1 },
  lines: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.xs },
  line: { flexGrow: 1, maxWidth: "100%", minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
}));
