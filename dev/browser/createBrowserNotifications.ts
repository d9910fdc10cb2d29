import type { Notifications } from '../../src/platform/Notifications';
import { devClock, subscribeToClock } from '../devClock';
import { devSettingsStore } from '../settings/devSettingsStore';
import { createSimulatedPermission } from './createSimulatedPermission';
import {
  addPendingReminder,
  deliverDueReminders,
  notificationStore,
  removePendingReminder,
} from './notificationStore';

/** Keeps reminders in memory and delivers them to `NotificationBanner` by the dev clock. */
export function createBrowserNotifications(): Notifications {
  const deliverReminders = (): void => deliverDueReminders(devClock.getNow());
  subscribeToClock(deliverReminders);
  // After a clock change, delivery must precede the app's `foreground` handler, which cancels past reminders.
  devSettingsStore.subscribe(deliverReminders);

  return {
    ...createSimulatedPermission('notificationPermission'),
    hasExactAlarmPermission: () =>
      Promise.resolve(devSettingsStore.getState().exactAlarmPermission === 'granted'),
    async requestExactAlarmPermission() {
      await devSettingsStore.setState({ exactAlarmPermission: 'granted' });
      return true;
    },
    listPendingReminders: () => Promise.resolve(notificationStore.getState().pendingReminders),
    scheduleReminder(reminder) {
      addPendingReminder(reminder);
      return Promise.resolve();
    },
    cancelReminder(notificationId) {
      removePendingReminder(notificationId);
      return Promise.resolve();
    },
    clearAllReminders() {
      notificationStore.setState({ pendingReminders: [], deliveredReminders: [] });
      return Promise.resolve();
    },
    subscribeToResponses: (listener) =>
      notificationStore.subscribe(({ lastResponse }, previousState) => {
        if (lastResponse && lastResponse !== previousState.lastResponse) listener(lastResponse);
      }),
  };
}
