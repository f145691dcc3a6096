import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { radius, shadow, themedStyles, useColors } from "@/theme";
import { PressArea } from "./PressArea";

interface Props {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

export function GlyphButton({ icon: Icon, label, onPress }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <PressArea aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon size={20} color={colors.text} />
    </PressArea>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
}));
