import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import BookOpen from "lucide-react-native/icons/book-open";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LinkButton } from "@/components/ui";
import { radius, themedStyles } from "@/theme";

const MOVES = [
  { name: "up", icon: ArrowUp, tone: "brand" },
  { name: "down", icon: ArrowDown, tone: "brand" },
] as const;
const OTHERS = [
  { name: "source", icon: BookOpen, tone: "brand" },
  { name: "remove", icon: Trash2, tone: "bad" },
] as const;

/** An action without a handler shows disabled. */
interface Props extends Record<"up" | "down" | "source" | "remove", (() => void) | undefined> {
  movable: boolean;
}

export function ReferenceActions({ movable, ...handlers }: Props): ReactElement {
  const { t } = useTranslation("thesis");
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {[...(movable ? MOVES : []), ...OTHERS].map(({ name, icon, tone }) => (
        <LinkButton
          key={name}
          icon={icon}
          tone={tone}
          label={t(`reference.${name}`)}
          disabled={!handlers[name]}
          onPress={handlers[name]}
          style={[styles.action, handlers[name] ? styles[tone] : styles.disabled]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingHorizontal: 10, paddingBottom: 10 },
  action: {
    flexGrow: 1,
    flexDirection: "column",
    gap: 2,
    minWidth: 56,
    paddingVertical: 6,
    borderRadius: radius.tile,
  },
  brand: { backgroundColor: colors.brandTint },
  bad: { backgroundColor: colors.badTint },
  disabled: { backgroundColor: colors.well, opacity: 0.55 },
}));
