import { createStore } from 'zustand';
import type { ReminderNotification, ReminderResponse } from '../../src/platform/Notifications';

interface NotificationState {
  pendingReminders: ReminderNotification[];
  deliveredReminders: ReminderNotification[];
  lastResponse: ReminderResponse | null;
}

export const notificationStore = createStore<NotificationState>(() => ({
  pendingReminders: [],
  deliveredReminders: [],
  lastResponse: null,
}));

function omitReminder(reminders: ReminderNotification[], notificationId: string): ReminderNotification[] {
  return reminders.filter((reminder) => reminder.notificationId !== notificationId);
}

/** Replaces any pending reminder that has the same `notificationId`. */
export function addPendingReminder(reminder: ReminderNotification): void {
  notificationStore.setState(({ pendingReminders }) => ({
    pendingReminders: [...omitReminder(pendingReminders, reminder.notificationId), reminder],
  }));
}

export function removePendingReminder(notificationId: string): void {
  notificationStore.setState(({ pendingReminders }) => ({
    pendingReminders: omitReminder(pendingReminders, notificationId),
  }));
}

export function deliverDueReminders(now: Date): void {
  const dueReminders = notificationStore
    .getState()
    .pendingReminders.filter(({ fireAt }) => new Date(fireAt) <= now);
  for (const reminder of dueReminders) {
    removePendingReminder(reminder.notificationId);
    notificationStore.setState(({ deliveredReminders }) => ({
      deliveredReminders: [...deliveredReminders, reminder],
    }));
  }
}

export function dismissReminder(notificationId: string): void {
  notificationStore.setState(({ deliveredReminders }) => ({
    deliveredReminders: omitReminder(deliveredReminders, notificationId),
  }));
}

export function respondToReminder(
  { notificationId, taskId, fireAt }: ReminderNotification,
  action: ReminderResponse['action'],
): void {
  dismissReminder(notificationId);
  notificationStore.setState({
    lastResponse: { responseId: `${notificationId}/${fireAt}/${action}`, taskId, action },
  });
}
