import { Keyboard } from 'react-native';
import { create } from 'zustand';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

export const useConfirmation = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmation.getState().pending?.resolve(isConfirmed);
  useConfirmation.setState({ pending: null });
}

/** Shows a dialog, and resolves to true if the user confirms it. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useConfirmation.setState({ pending: { ...confirmation, resolve } }),
  );
}
