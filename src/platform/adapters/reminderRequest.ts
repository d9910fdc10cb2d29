import {
  SchedulableTriggerInputTypes,
  type NotificationRequest,
  type NotificationRequestInput,
} from 'expo-notifications';
import * as v from 'valibot';
import type { ReminderNotification } from '../Notifications';

export const REMINDER_CHANNEL_ID = 'reminders';
export const REMINDER_CATEGORY_ID = 'reminder';
export const DONE_ACTION_ID = 'done';

const REMINDER_SCHEMA = v.object({
  notificationId: v.string(),
  taskId: v.string(),
  title: v.string(),
  body: v.string(),
  fireAt: v.string(),
});

/** Stores all of `reminder` in the content data, because iOS does not report a date trigger's instant back. */
export function buildReminderRequest(reminder: ReminderNotification): NotificationRequestInput {
  return {
    identifier: reminder.notificationId,
    content: {
      title: reminder.title,
      body: reminder.body,
      sound: true,
      categoryIdentifier: REMINDER_CATEGORY_ID,
      data: { reminder },
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(reminder.fireAt),
      channelId: REMINDER_CHANNEL_ID,
    },
  };
}

/** Returns null when `request` was not built by `buildReminderRequest`. */
export function parseReminderRequest(request: NotificationRequest): ReminderNotification | null {
  const result = v.safeParse(REMINDER_SCHEMA, request.content.data?.reminder);
  return result.success ? result.output : null;
}
