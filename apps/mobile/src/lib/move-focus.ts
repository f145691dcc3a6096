import { AccessibilityInfo, Platform, type View } from "react-native";

/** Points the screen reader, or a browser's keyboard, at a view. */
export function moveFocus(view: View | null): void {
  if (!view) return;
  if (Platform.OS === "web") (view as unknown as HTMLElement).focus({ preventScroll: true });
  else AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
