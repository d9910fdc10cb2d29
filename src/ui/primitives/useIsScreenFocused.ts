import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but returns true instead of throwing for a screen outside the navigator. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);

  function subscribeToFocus(onChange: () => void): () => void {
    // A later task, so that the navigator's own update reaches the screen first.
    const scheduleChange = (): void => void setTimeout(onChange);
    const removeFocusListener = navigation?.addListener('focus', scheduleChange);
    const removeBlurListener = navigation?.addListener('blur', scheduleChange);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
    };
  }

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
