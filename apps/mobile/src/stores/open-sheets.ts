import { create } from "zustand";

/** While any sheet is open, the screen behind it is hidden from screen readers. */
export const useOpenSheetsStore = create<{ count: number }>(() => ({ count: 0 }));

export function trackOpenSheet(): () => void {
  useOpenSheetsStore.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheetsStore.setState(({ count }) => ({ count: count - 1 }));
}
