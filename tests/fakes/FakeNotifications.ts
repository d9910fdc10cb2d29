import type { Clock } from '../../src/platform/Clock';
import type { Notifications, ReminderNotification, ReminderResponse } from '../../src/platform/Notifications';
import type { PermissionState } from '../../src/platform/PermissionState';

export class FakeNotifications implements Notifications {
  permission: PermissionState = 'granted';
  /** The user's answer to the system prompt. */
  promptAnswer: PermissionState = 'granted';
  allowsExactAlarms = true;

  private readonly remindersById = new Map<string, ReminderNotification>();
  private listener: ((response: ReminderResponse) => void) | null = null;
  private launchResponse: ReminderResponse | null = null;

  constructor(private readonly clock: Clock) {}

  /** Delivers `response` now, or at the next launch when the app is not running. */
  emitResponse(response: ReminderResponse) {
    if (this.listener) this.listener(response);
    else this.launchResponse = response;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission !== 'blocked') this.permission = this.promptAnswer;
    return this.permission;
  }

  async hasExactAlarmPermission() {
    return this.allowsExactAlarms;
  }

  async requestExactAlarmPermission() {
    this.allowsExactAlarms = true;
    return true;
  }

  /** Returns the reminders that have not fired yet, earliest first. */
  async listPendingReminders() {
    const now = this.clock.getNow().toISOString();
    for (const { notificationId, fireAt } of this.remindersById.values()) {
      if (fireAt <= now) this.remindersById.delete(notificationId);
    }
    return [...this.remindersById.values()].sort(
      (first, second) =>
        first.fireAt.localeCompare(second.fireAt) || first.taskId.localeCompare(second.taskId),
    );
  }

  async scheduleReminder(reminder: ReminderNotification) {
    this.remindersById.set(reminder.notificationId, reminder);
  }

  async cancelReminder(notificationId: string) {
    this.remindersById.delete(notificationId);
  }

  async clearAllReminders() {
    this.remindersById.clear();
  }

  subscribeToResponses(listener: (response: ReminderResponse) => void) {
    this.listener = listener;
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return () => {
      this.listener = null;
    };
  }
}
