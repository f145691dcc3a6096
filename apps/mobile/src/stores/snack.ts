import { create } from "zustand";

export interface SnackMessage {
  tone: "good" | "caution" | "bad" | "brand";
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useSnackStore = create<{ message: SnackMessage | null }>(() => ({ message: null }));

export function showSnack(message: SnackMessage): void {
  useSnackStore.setState({ message });
}

export function hideSnack(): void {
  useSnackStore.setState({ message: null });
}
