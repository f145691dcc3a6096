import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionDock, ThemedText, type ActionButtonProps } from "@/components/ui";
import { useDockLift } from "@/hooks/useBottomClearance";
import { space, themedStyles, useColors } from "@/theme";

/** The disclaimer, always in sight, over the dock if there is anything to do. */
export function AnswerFooter({ actions }: { actions: ActionButtonProps[] }): ReactElement {
  const { t } = useTranslation("evidence");
  const styles = useStyles();
  const colors = useColors();
  const lift = useDockLift();
  return (
    <View style={[styles.footer, actions.length === 0 && { paddingBottom: lift }]}>
      <View style={styles.disclaimer}>
        <Info size={16} color={colors.faint} />
        <ThemedText variant="small" ink="faint" maxFontSizeMultiplier={1.3} style={styles.text}>
          {t("disclaimer")}
        </ThemedText>
      </View>
      {actions.length > 0 && <ActionDock actions={actions} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  disclaimer: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
}));
