import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useIsScreenFocused } from '../primitives/useIsScreenFocused';
import { useOverlayStore } from './overlayStore';

/**
 * Keeps toasts above a view at the bottom edge of the screen while that screen is focused.
 * Returns the view's `onLayout` handler.
 */
export function useFooterRegistration(): (event: LayoutChangeEvent) => void {
  const store = useOverlayStore();
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState<number | null>(null);

  useEffect(() => {
    if (!isFocused || height === null) return undefined;
    const footer = { height };
    store.setState({ footer });
    return () => {
      // The next screen may already have registered its own footer.
      if (store.getState().footer === footer) store.setState({ footer: null });
    };
  }, [height, isFocused, store]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
