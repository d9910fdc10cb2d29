import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../Notifications';
import { createReminderResponseSource } from './createReminderResponseSource';
import {
  buildReminderRequest,
  DONE_ACTION_ID,
  parseReminderRequest,
  REMINDER_CATEGORY_ID,
  REMINDER_CHANNEL_ID,
} from './reminderRequest';
import { toPermissionState } from './toPermissionState';

/** Opens the app, because a background action reaches no listener once the process has ended. */
const DONE_ACTION: ExpoNotifications.NotificationAction = {
  identifier: DONE_ACTION_ID,
  buttonTitle: 'Done',
  options: { opensAppToForeground: true },
};

export function createNotifications(): Notifications {
  let isRegistered = false;

  async function ensureRegistration(): Promise<void> {
    if (isRegistered) return;
    await registerChannelAndCategory();
    isRegistered = true;
  }

  return {
    ...createReminderResponseSource(),

    getPermission: async () => toPermissionState(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await ensureRegistration();
      return toPermissionState(await ExpoNotifications.requestPermissionsAsync());
    },

    async hasExactAlarmPermission() {
      const { granted } = await ExpoNotifications.getExactAlarmPermissionsAsync();
      return granted;
    },

    async requestExactAlarmPermission() {
      const { granted } = await ExpoNotifications.requestExactAlarmPermissionsAsync();
      return granted;
    },

    async listPendingReminders() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(parseReminderRequest).filter((reminder) => reminder !== null);
    },

    async scheduleReminder(reminder) {
      await ensureRegistration();
      await ExpoNotifications.scheduleNotificationAsync(buildReminderRequest(reminder));
    },

    cancelReminder: (notificationId) => ExpoNotifications.cancelScheduledNotificationAsync(notificationId),

    async clearAllReminders() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
  };
}

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: 'Task reminders',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  await ExpoNotifications.setNotificationCategoriesAsync([
    { identifier: REMINDER_CATEGORY_ID, actions: [DONE_ACTION] },
  ]);
}
