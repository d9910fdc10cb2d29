import { useState } from 'react';
import { useOverlayStore, type OverlayStore, type ToastOptions } from './overlayStore';

interface ToastControls {
  /** Replaces the visible toast and returns the new toast's id. */
  showToast: (options: ToastOptions) => number;
  /** Does nothing when the toast with `id` is no longer visible. */
  hideToast: (id: number) => void;
}

function createToastControls(store: OverlayStore): ToastControls {
  return {
    showToast: (options) => {
      const id = store.getState().lastToastId + 1;
      store.setState({ toast: { ...options, id }, lastToastId: id });
      return id;
    },
    hideToast: (id) => {
      if (store.getState().toast?.id === id) {
        store.setState({ toast: null });
      }
    },
  };
}

/** The returned functions are referentially stable, and calling them does not re-render the caller. */
export function useToast(): ToastControls {
  const store = useOverlayStore();
  const [controls] = useState(() => createToastControls(store));
  return controls;
}
