import { useSession } from '../session';

type ReminderWarning = 'notificationsOff' | 'schedulingFailed';

/** Returns the reason that saved reminders will not arrive, or null when they will. */
export function useReminderWarning(): ReminderWarning | null {
  return useSession(({ notificationPermission, hasSchedulingFailure }) => {
    if (notificationPermission !== null && notificationPermission !== 'granted') return 'notificationsOff';
    return hasSchedulingFailure ? 'schedulingFailed' : null;
  });
}
