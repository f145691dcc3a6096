import { create } from "zustand";

export const usePlansSheetStore = create<{ open: boolean }>(() => ({ open: false }));

export function openPlans(): void {
  usePlansSheetStore.setState({ open: true });
}

export function closePlans(): void {
  usePlansSheetStore.setState({ open: false });
}
