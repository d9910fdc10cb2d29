import {
  addPendingReminder,
  deliverDueReminders,
  notificationStore,
  respondToReminder,
} from './notificationStore';

const REMINDER = {
  notificationId: 'reminder-1',
  taskId: 'task-1',
  title: 'Call the dentist',
  body: 'Due at 10:00',
  fireAt: '2027-05-11T10:00:00.000Z',
};

beforeEach(() => {
  notificationStore.setState(notificationStore.getInitialState());
  addPendingReminder(REMINDER);
});

it('keeps a reminder pending before fireAt', () => {
  deliverDueReminders(new Date('2027-05-11T09:59:59Z'));

  expect(notificationStore.getState()).toMatchObject({
    pendingReminders: [REMINDER],
    deliveredReminders: [],
  });
});

it('delivers a reminder at fireAt', () => {
  deliverDueReminders(new Date(REMINDER.fireAt));

  expect(notificationStore.getState()).toMatchObject({
    pendingReminders: [],
    deliveredReminders: [REMINDER],
  });
});

it('replaces a pending reminder with the same notificationId', () => {
  const rescheduledReminder = { ...REMINDER, fireAt: '2027-05-12T10:00:00.000Z' };

  addPendingReminder(rescheduledReminder);

  expect(notificationStore.getState().pendingReminders).toEqual([rescheduledReminder]);
});

it('replaces a delivered reminder with the response to it', () => {
  deliverDueReminders(new Date(REMINDER.fireAt));

  respondToReminder(REMINDER, 'done');

  expect(notificationStore.getState()).toMatchObject({
    deliveredReminders: [],
    lastResponse: { taskId: 'task-1', action: 'done' },
  });
});
