import { useSession } from '../session';

/** Returns the offset for `preselectReminder`: null unless notifications are allowed. */
export function useDefaultReminderOffset(): number | null {
  return useSession(({ notificationPermission, settings }) =>
    notificationPermission === 'granted' ? settings.defaultReminderOffsetMin : null,
  );
}
