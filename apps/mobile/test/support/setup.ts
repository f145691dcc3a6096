import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { cancelConfirmation } from "@/stores/confirmation";
import { hideSnack } from "@/stores/snack";

// With a cold cache, a file's first render also compiles React Native's components.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // These tests run the whole app on real timers and wait for what it shows, so updates between
  // two of their steps are expected. Testing Library still turns this on around each action.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  cancelConfirmation();
  hideSnack();
});

// The cache's five-minute timers would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// As Metro loads it; the prebuilt copy has not been through the worklets plugin.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// The test renderer's views have no native handle.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `sustento://${path}`,
}));
