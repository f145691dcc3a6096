import { create } from "zustand";

interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  destructive?: boolean;
}

interface ConfirmationState {
  open: boolean;
  /** Kept after closing, so that the dialog fades out with its text. */
  asked: (Confirmation & { answer: (confirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ open: false, asked: null }));

export function cancelConfirmation(): void {
  useConfirmationStore.getState().asked?.answer(false);
}

export function askToConfirm(confirmation: Confirmation): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmationStore.setState({ open: false });
      resolve(confirmed);
    };
    useConfirmationStore.setState({ open: true, asked: { ...confirmation, answer } });
  });
}
