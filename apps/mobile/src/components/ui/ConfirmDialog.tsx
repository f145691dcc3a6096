import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, ScrollView, View } from "react-native";
import { useConfirmationStore } from "@/stores/confirmation";
import { radius, SCRIM, shadow, space, themedStyles } from "@/theme";
import { ActionButton } from "./ActionButton";
import { ThemedText } from "./ThemedText";

export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open, asked } = useConfirmationStore();
  if (!asked) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asked.title}
      animationType="fade"
      visible={open}
      onShow={() => Keyboard.dismiss()}
      onRequestClose={() => asked.answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.center}>
        <View style={styles.dialog}>
          <ThemedText role="heading" aria-level={2} variant="heading">
            {asked.title}
          </ThemedText>
          <ThemedText ink="neutral" style={styles.body}>
            {asked.body}
          </ThemedText>
          <ActionButton
            look={asked.destructive ? "danger" : "filled"}
            label={asked.confirmLabel}
            onPress={() => asked.answer(true)}
          />
          <ActionButton
            look="tinted"
            label={t("actions.cancel")}
            onPress={() => asked.answer(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: SCRIM },
  center: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xxl,
    paddingVertical: 2 * space.xxxl,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    gap: space.sm,
    padding: space.xxl,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  body: { marginBottom: space.md },
}));
