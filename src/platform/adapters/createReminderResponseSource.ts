import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import type { Notifications, ReminderResponse } from '../Notifications';
import { logError } from './logError';
import { DONE_ACTION_ID, parseReminderRequest } from './reminderRequest';

/** Delivers each user action once. The library may report the launching one as both last response and event. */
export function createReminderResponseSource(): Pick<Notifications, 'subscribeToResponses'> {
  const deliveredResponseIds = new Set<string>();

  return {
    subscribeToResponses(listener) {
      function handleResponse(systemResponse: NotificationResponse): void {
        // Otherwise a JavaScript reload would deliver this response again.
        clearLastNotificationResponse();

        const response = toReminderResponse(systemResponse);
        if (response === null || deliveredResponseIds.has(response.responseId)) return;
        deliveredResponseIds.add(response.responseId);

        // Android leaves a notification in the drawer after an action button is pressed.
        if (response.action === 'done') {
          dismissNotificationAsync(systemResponse.notification.request.identifier).catch(logError);
        }
        listener(response);
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

function toReminderResponse({
  notification,
  actionIdentifier,
}: NotificationResponse): ReminderResponse | null {
  const reminder = parseReminderRequest(notification.request);
  if (reminder === null) return null;

  const action = actionIdentifier === DONE_ACTION_ID ? 'done' : 'open';
  // A task reuses its notificationId, so the delivery time distinguishes its notifications.
  const responseId = `${reminder.notificationId}:${notification.date}:${action}`;
  return { responseId, taskId: reminder.taskId, action };
}
