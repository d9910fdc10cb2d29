import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { ButtonVariant } from '../primitives/Button';
import type { Tone } from '../theme/Theme';
import { useOverlayStore, type OpenDialog, type OverlayStore } from './overlayStore';

interface DialogText {
  title: string;
  message?: string;
  /** Drawn between the message and the buttons. */
  content?: ReactNode;
}

interface DialogOptions<Value> extends DialogText {
  /** Drawn from top to bottom. `variant` defaults to `secondary`. */
  actions: readonly { label: string; value: Value; variant?: ButtonVariant; tone?: Tone }[];
}

interface ConfirmationOptions extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogControls {
  /** Resolves with the chosen action's value, or with null when dismissed or replaced by another dialog. */
  showDialog: <const Value>(options: DialogOptions<Value>) => Promise<Value | null>;
  /** Shows a two-button dialog, and resolves with true only when the user confirms. */
  showConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  /** Asks before unsaved input is lost, and resolves with true only when the user chooses Discard. */
  showDiscardConfirmation: (text: DialogText) => Promise<boolean>;
  /** Shows a dialog that the user cannot dismiss, and returns the function that closes it. */
  showBlockingDialog: (options: DialogText) => () => void;
}

function createDialogControls(store: OverlayStore): DialogControls {
  function showDialog<Value>({ actions, ...text }: DialogOptions<Value>): Promise<Value | null> {
    store.getState().dialog?.requestClose();
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function closeDialog(value: Value | null): void {
        store.setState({ dialog: null });
        resolve(value);
      }
      const buttons = actions.map(({ label, value, variant = 'secondary', tone }) => ({
        label,
        variant,
        tone,
        onPress: () => closeDialog(value),
      }));
      store.setState({ dialog: { ...text, buttons, requestClose: () => closeDialog(null) } });
    });
  }

  async function showConfirmation({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    ...text
  }: ConfirmationOptions): Promise<boolean> {
    const isConfirmed = await showDialog({
      ...text,
      actions: [
        { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
        { label: cancelLabel, value: false },
      ],
    });
    return isConfirmed ?? false;
  }

  function showDiscardConfirmation(text: DialogText): Promise<boolean> {
    return showConfirmation({
      ...text,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  function showBlockingDialog(text: DialogText): () => void {
    store.getState().dialog?.requestClose();
    const dialog: OpenDialog = { ...text, buttons: [], requestClose: () => undefined };
    store.setState({ dialog });
    return () => {
      if (store.getState().dialog === dialog) store.setState({ dialog: null });
    };
  }

  return { showDialog, showConfirmation, showDiscardConfirmation, showBlockingDialog };
}

/** The returned functions are referentially stable, and calling them does not re-render the caller. */
export function useDialog(): DialogControls {
  const store = useOverlayStore();
  const [controls] = useState(() => createDialogControls(store));
  return controls;
}
