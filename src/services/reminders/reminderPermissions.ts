import type { ServiceContext } from '../ServiceContext';
import { reconcileReminders } from './reconcileReminders';

/** Shows the system prompt. Declining is not an error. */
export async function requestNotificationPermission(context: ServiceContext): Promise<void> {
  await context.notifications.requestPermission();
  await reconcileReminders(context);
}

/** Shows the system prompt, or opens the system settings when the prompt can no longer be shown. */
export async function enableNotifications(context: ServiceContext): Promise<void> {
  const isBlocked = (await context.notifications.getPermission()) === 'blocked';
  await (isBlocked ? context.device.openSystemSettings() : requestNotificationPermission(context));
}

export async function enableExactAlarms(context: ServiceContext): Promise<void> {
  await context.notifications.requestExactAlarmPermission();
  await reconcileReminders(context);
}
