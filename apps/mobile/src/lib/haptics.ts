import * as Haptics from "expo-haptics";

const PATTERNS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export type Haptic = keyof typeof PATTERNS;

export function playHaptic(haptic: Haptic): void {
  // A phone without a motor must not fail the action.
  PATTERNS[haptic]().catch(() => undefined);
}
