import { Platform } from 'react-native';
import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoriesAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');

const REMINDER = {
  notificationId: 'reminder-task-1',
  taskId: 'task-1',
  title: 'Pay rent',
  body: 'Due at 17:00',
  fireAt: '2027-05-10T16:55:00.000Z',
};

beforeEach(() => jest.resetAllMocks());

/** Schedules `REMINDER` and returns the request that the library received. */
async function scheduleRequest() {
  await createNotifications().scheduleReminder(REMINDER);
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

describe('permissions', () => {
  it('reports a denial that cannot be requested again as blocked', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await createNotifications().getPermission()).toBe('blocked');
  });

  it('resolves with the answer to the prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    expect(await createNotifications().requestPermission()).toBe('granted');
  });

  it('creates the channel before the prompt, on Android only', async () => {
    const calls: string[] = [];
    library.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
    library.requestPermissionsAsync.mockImplementation(async () => {
      calls.push('prompt');
      return { status: 'granted' };
    });

    await createNotifications().requestPermission();

    expect(calls).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
  });

  it('reports a missing exact-alarm permission', async () => {
    library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createNotifications().hasExactAlarmPermission()).toBe(false);
  });

  it('resolves with the answer to the exact-alarm request', async () => {
    library.requestExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await createNotifications().requestExactAlarmPermission()).toBe(true);
  });
});

describe('scheduleReminder', () => {
  it('schedules the title and body under notificationId for fireAt', async () => {
    expect(await scheduleRequest()).toMatchObject({
      identifier: 'reminder-task-1',
      content: { title: 'Pay rent', body: 'Due at 17:00', sound: true },
      trigger: { type: 'date', date: new Date(REMINDER.fireAt), channelId: 'reminders' },
    });
  });

  it('attaches a Done button that opens the app', async () => {
    const { content } = await scheduleRequest();

    expect(library.setNotificationCategoriesAsync).toHaveBeenCalledWith([
      {
        identifier: content.categoryIdentifier,
        actions: [{ identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } }],
      },
    ]);
  });

  it('registers the category once', async () => {
    const notifications = createNotifications();

    await notifications.scheduleReminder(REMINDER);
    await notifications.scheduleReminder(REMINDER);

    expect(library.setNotificationCategoriesAsync).toHaveBeenCalledTimes(1);
  });

  it('retries a failed registration', async () => {
    const notifications = createNotifications();
    library.setNotificationCategoriesAsync.mockRejectedValueOnce(new Error('Registration failed'));
    await expect(notifications.scheduleReminder(REMINDER)).rejects.toThrow('Registration failed');

    await notifications.scheduleReminder(REMINDER);

    expect(library.setNotificationCategoriesAsync).toHaveBeenCalledTimes(2);
  });
});

describe('listPendingReminders', () => {
  it('returns a reminder exactly as it was scheduled', async () => {
    const { identifier, content } = await scheduleRequest();
    const iosTrigger = { type: 'timeInterval', seconds: 299.4, repeats: false };
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier, content, trigger: iosTrigger },
    ]);

    expect(await createNotifications().listPendingReminders()).toEqual([REMINDER]);
  });

  it('omits a request that is not a reminder', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'other', content: { data: null } },
    ]);

    expect(await createNotifications().listPendingReminders()).toEqual([]);
  });
});

describe('cancellation', () => {
  it('cancels one reminder by notificationId', async () => {
    await createNotifications().cancelReminder('reminder-task-1');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-task-1');
  });

  it('clears both pending and delivered reminders', async () => {
    await createNotifications().clearAllReminders();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
