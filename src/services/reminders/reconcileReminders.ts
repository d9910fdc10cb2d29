import type { ReminderNotification } from '../../platform/Notifications';
import type { ServiceContext } from '../ServiceContext';
import { listTaskReminders } from './listTaskReminders';

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_REMINDERS = 60;

/** The system rejects a trigger that has passed by the time that it receives the request. */
const MIN_LEAD_TIME_MS = 2000;

/**
 * Makes the pending notifications equal to the earliest reminders in the database. Runs one at a
 * time and never rejects: a failure sets `hasSchedulingFailure` until a later run succeeds.
 */
export function reconcileReminders(context: ServiceContext): Promise<void> {
  return context.reminderQueue.enqueue(async () => {
    const errors: unknown[] = [];
    const onError = (error: unknown): void => void errors.push(error);
    await updatePendingReminders(context, onError).catch(onError);
    for (const error of errors) context.logError(error);
    context.session.setState({ hasSchedulingFailure: errors.length > 0 });
  });
}

/** Passes the failure of one reminder to `onError` and continues with the others. */
async function updatePendingReminders(
  context: ServiceContext,
  onError: (error: unknown) => void,
): Promise<void> {
  const { notifications, session, clock } = context;
  const notificationPermission = await notifications.getPermission();
  const hasExactAlarmPermission = await notifications.hasExactAlarmPermission();
  // Android drops alarms on a force stop and fixes their exactness when they are set, yet still
  // lists them. Everything is therefore scheduled again after a launch or a change of that
  // permission, until one run succeeds.
  const previousState = session.getState();
  const arePendingCurrent =
    previousState.notificationPermission !== null &&
    !previousState.hasSchedulingFailure &&
    previousState.hasExactAlarmPermission === hasExactAlarmPermission;
  session.setState({ notificationPermission, hasExactAlarmPermission });

  const reminders = notificationPermission === 'granted' ? await listTaskReminders(context) : [];
  const nowMs = clock.getNow().getTime();
  const isSchedulable = ({ fireAt }: ReminderNotification): boolean =>
    Date.parse(fireAt) - nowMs >= MIN_LEAD_TIME_MS;
  const futureReminders = reminders.filter(isSchedulable).slice(0, MAX_PENDING_REMINDERS);
  // A pending reminder that is imminent, or that Android is delivering late, stays pending.
  const elapsedReminders = reminders.filter((reminder) => !isSchedulable(reminder));

  const pendingReminders = await notifications.listPendingReminders();
  const expectedKeys = new Set([...elapsedReminders, ...futureReminders].map(getReminderKey));
  const pendingKeys = new Set(arePendingCurrent ? pendingReminders.map(getReminderKey) : []);
  const staleReminders = pendingReminders.filter((reminder) => !expectedKeys.has(getReminderKey(reminder)));
  const missingReminders = futureReminders.filter((reminder) => !pendingKeys.has(getReminderKey(reminder)));
  for (const { notificationId } of staleReminders) {
    await notifications.cancelReminder(notificationId).catch(onError);
  }
  for (const reminder of missingReminders) await notifications.scheduleReminder(reminder).catch(onError);
}

function getReminderKey({ notificationId, fireAt, title, body }: ReminderNotification): string {
  return JSON.stringify([notificationId, fireAt, title, body]);
}
