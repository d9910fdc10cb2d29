import { useNavigation } from '@react-navigation/native';
import type { PaywallReason, RootNavigation } from '../../navigation/routes';
import { useServiceContext } from '../session';
import { setUnlockCallback } from './unlockCallback';

/**
 * Returns a function that runs `onUnlocked` at once for a subscriber. Otherwise it opens the Paywall,
 * and runs `onUnlocked` when the user returns as one.
 */
export function useRequirePro(): (reason: PaywallReason, onUnlocked?: () => void) => void {
  const navigation = useNavigation<RootNavigation>();
  const { session } = useServiceContext();

  return function requirePro(reason, onUnlocked) {
    if (session.getState().isPro) {
      onUnlocked?.();
      return;
    }
    setUnlockCallback(onUnlocked);
    navigation.navigate('Paywall', { reason });
  };
}
