import type { IsoInstant } from '../domain/dates/isoDate';
import type { PermissionState } from './PermissionState';

export interface ReminderNotification {
  notificationId: string;
  taskId: string;
  title: string;
  body: string;
  fireAt: IsoInstant;
}

export interface ReminderResponse {
  /** Equal for repeated deliveries of one user action, and different for any other action. */
  responseId: string;
  taskId: string;
  /** `open` is a tap on the notification; `done` is its Done button. */
  action: 'open' | 'done';
}

/** Local notifications. */
export interface Notifications {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Always true on iOS. Without it, Android may deliver a reminder an hour late. */
  hasExactAlarmPermission(): Promise<boolean>;
  requestExactAlarmPermission(): Promise<boolean>;
  listPendingReminders(): Promise<ReminderNotification[]>;
  scheduleReminder(reminder: ReminderNotification): Promise<void>;
  cancelReminder(notificationId: string): Promise<void>;
  /** Cancels pending reminders and dismisses delivered ones. */
  clearAllReminders(): Promise<void>;
  /** Delivers the response that launched the app, if any, then each later one. Returns an unsubscribe function. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
}
