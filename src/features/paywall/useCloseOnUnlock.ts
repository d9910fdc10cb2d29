import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RootNavigation } from '../../navigation/routes';
import { useToast } from '../../ui/overlays/useToast';
import { useIsPro, useServiceContext } from '../session';
import { STORE_NOTICES } from './storeNotices';
import { getUnlockCallback, setUnlockCallback } from './unlockCallback';

/** Closes the Paywall and resumes the locked action once a purchase, restore or refresh grants Pro. */
export function useCloseOnUnlock(): void {
  const navigation = useNavigation<RootNavigation>();
  const { haptics } = useServiceContext();
  const { showToast } = useToast();
  const isPro = useIsPro();
  const isFocused = useIsFocused();

  const closeAndResume = useEffectEvent(() => {
    const onUnlocked = getUnlockCallback();
    haptics.playEffect('success');
    showToast(STORE_NOTICES.unlocked);
    navigation.goBack();
    onUnlocked?.();
  });

  useEffect(() => navigation.addListener('beforeRemove', () => setUnlockCallback(undefined)), [navigation]);

  useEffect(() => {
    if (isPro && isFocused) closeAndResume();
  }, [isPro, isFocused]);
}
