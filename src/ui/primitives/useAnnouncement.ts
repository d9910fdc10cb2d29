import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through the screen reader on mount and whenever it changes. Null speaks nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
