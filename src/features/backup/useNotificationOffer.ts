import type { Backup } from '../../domain/backup/Backup';
import { enableNotifications } from '../../services/reminders/reminderPermissions';
import type { ServiceContext } from '../../services/ServiceContext';
import { useDialog } from '../../ui/overlays/useDialog';

/** Returns a function that offers to allow notifications when `backup` has reminders. It never rejects. */
export function useNotificationOffer(): (context: ServiceContext, backup: Backup) => Promise<void> {
  const { showConfirmation } = useDialog();

  return async function offerNotifications(context, { tasks }) {
    const hasReminders = tasks.some((task) => task.status === 'open' && task.reminderOffsetMin !== null);
    if (!hasReminders || context.session.getState().notificationPermission === 'granted') return;

    const isConfirmed = await showConfirmation({
      title: 'Turn on reminders?',
      message: 'Your reminders are restored, but this phone needs your permission to show them.',
      confirmLabel: 'Turn on reminders',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await enableNotifications(context).catch(context.logError);
  };
}
