import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticEffect, Haptics } from '../Haptics';
import { logError } from './logError';

export function createHaptics(): Haptics {
  return {
    playEffect(effect) {
      startFeedback(effect).catch(logError);
    },
  };
}

function startFeedback(effect: HapticEffect): Promise<void> {
  switch (effect) {
    case 'selection':
      return selectionAsync();
    case 'impact':
      return impactAsync(ImpactFeedbackStyle.Light);
    case 'success':
      return notificationAsync(NotificationFeedbackType.Success);
    case 'warning':
      return notificationAsync(NotificationFeedbackType.Warning);
  }
}
