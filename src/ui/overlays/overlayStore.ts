import { createContext, use, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { ButtonVariant } from '../primitives/Button';
import type { Tone } from '../theme/Theme';

interface OpenSheet {
  id: string;
  requestClose: () => void;
}

export interface OpenDialog {
  title: string;
  message?: string;
  content?: ReactNode;
  buttons: readonly { label: string; variant: ButtonVariant; tone?: Tone; onPress: () => void }[];
  requestClose: () => void;
}

export interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

export interface OpenToast extends ToastOptions {
  id: number;
}

interface OverlayState {
  /** Ordered from bottom to top. */
  sheets: readonly OpenSheet[];
  dialog: OpenDialog | null;
  toast: OpenToast | null;
  lastToastId: number;
  /** The focused screen's footer. `height` includes the bottom inset. */
  footer: { height: number } | null;
}

export type OverlayStore = StoreApi<OverlayState>;

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({
    sheets: [],
    dialog: null,
    toast: null,
    lastToastId: 0,
    footer: null,
  }));
}

/** Returns the dialog or sheet that receives input, or null when the screen does. */
export function getTopOverlay({ dialog, sheets }: OverlayState): OpenDialog | OpenSheet | null {
  return dialog ?? sheets.at(-1) ?? null;
}

/** Returns the store without subscribing to it. */
export function useOverlayStore(): OverlayStore {
  const store = use(OverlayStoreContext);
  if (store === null) {
    throw new Error('useOverlayStore must be called inside OverlayProvider');
  }
  return store;
}

export function useOverlayState<Selection>(selector: (state: OverlayState) => Selection): Selection {
  return useStore(useOverlayStore(), selector);
}

/** Returns the sheet with `sheetId` while it receives input, and null while it is covered or closing. */
export function useActiveSheet(sheetId: string): OpenSheet | null {
  return useOverlayState((state) => {
    const sheet = state.sheets.find(({ id }) => id === sheetId);
    return sheet === getTopOverlay(state) ? sheet : null;
  });
}
