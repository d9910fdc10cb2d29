import { useEffect, useEffectEvent, useId } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayStore } from './overlayStore';

/** Keeps the calling sheet on the overlay stack while `isOpen`, and returns its id. */
export function useSheetRegistration(isOpen: boolean, onRequestClose: () => void): string {
  const id = useId();
  const store = useOverlayStore();
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    if (!isOpen) return undefined;
    // A keyboard that belongs to the content below would cover the new sheet.
    Keyboard.dismiss();
    store.setState(({ sheets }) => ({ sheets: [...sheets, { id, requestClose: () => requestClose() }] }));
    return () => {
      const sheets = store.getState().sheets.filter((sheet) => sheet.id !== id);
      store.setState({ sheets });
      // A sheet below may already have refocused its own input.
      if (sheets.length === 0) {
        Keyboard.dismiss();
      }
    };
  }, [id, isOpen, store]);

  return id;
}
