import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform, useWindowDimensions } from "react-native";

const LARGE_TEXT = 1.3;

/** Whether the user reads with a screen reader or large text, which a sideways row serves badly. */
export function useAssistedReading(): boolean {
  const { fontScale } = useWindowDimensions();
  const [screenReader, setScreenReader] = useState(false);

  useEffect(() => {
    // A browser cannot tell, and always says yes.
    if (Platform.OS === "web") return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", setScreenReader);
    return () => subscription.remove();
  }, []);

  return screenReader || fontScale > LARGE_TEXT;
}
