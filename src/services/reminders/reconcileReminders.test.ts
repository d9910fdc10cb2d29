import {
  createTestContext,
  getPendingReminders,
  launchTestContext,
  type TestContext,
  waitForReminders,
  WORK_AREA_ID,
} from '../../../tests/helpers/createTestContext';
import { setTimeZone } from '../../../tests/helpers/setTimeZone';
import { addTaskChain, addTestTask } from '../../../tests/helpers/tasks';
import { addDaysToIsoDate } from '../../domain/dates/isoDate';
import { archiveArea } from '../areas/areaWrites';
import { updateSettings } from '../settings/updateSettings';
import { markTaskDone } from '../tasks/closeTasks';
import { deleteTask } from '../tasks/deleteTask';
import { editTask } from '../tasks/editTask';
import { reconcileReminders } from './reconcileReminders';
import { enableExactAlarms, enableNotifications } from './reminderPermissions';

const REMINDER = { dueDate: '2027-05-11', dueTime: '17:00', reminderOffsetMin: 0 };

async function listFireTimes(context: TestContext) {
  return (await getPendingReminders(context)).map(({ fireAt }) => fireAt.replace(':00.000Z', 'Z'));
}

it('schedules today 01:10 for the current night when added at 01:00', async () => {
  const context = await createTestContext({ now: '2027-05-11T01:00' });

  await addTestTask(context, { dueDate: '2027-05-10', dueTime: '01:10', reminderOffsetMin: 5 });

  expect(await listFireTimes(context)).toEqual(['2027-05-11T01:05Z']);
});

it('counts back from the time in Settings for a task without a time', async () => {
  const context = await createTestContext();
  await addTestTask(context, { dueDate: '2027-05-12', reminderOffsetMin: 30 });

  await updateSettings(context, { untimedReminderTime: '08:00' });

  expect(await listFireTimes(context)).toEqual(['2027-05-12T07:30Z']);
});

it('reschedules an edited task', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, REMINDER);

  await editTask(context, task.id, { dueTime: '18:00' });

  expect(await listFireTimes(context)).toEqual(['2027-05-11T18:00Z']);
});

it('does not schedule a reminder in the past', async () => {
  const context = await createTestContext();
  const scheduleReminder = jest.spyOn(context.notifications, 'scheduleReminder');

  await addTestTask(context, { ...REMINDER, dueTime: '08:59' });
  await waitForReminders(context);

  expect(scheduleReminder).not.toHaveBeenCalled();
});

it('keeps a pending reminder that is about to fire', async () => {
  const context = await createTestContext();
  await addTestTask(context, REMINDER);
  await waitForReminders(context);
  context.clock.setNow('2027-05-11T16:59:59');

  await reconcileReminders(context);

  expect(await listFireTimes(context)).toEqual(['2027-05-11T17:00Z']);
});

it.each([
  ['2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['2027-11-07', '01:30', '2027-11-07T05:30Z'],
])('schedules %s %s in New York once', async (dueDate, dueTime, expectedTime) => {
  setTimeZone('America/New_York');
  const context = await createTestContext({ now: '2027-03-01T09:00' });

  await addTestTask(context, { ...REMINDER, dueDate, dueTime });

  expect(await listFireTimes(context)).toEqual([expectedTime]);
});

it('keeps the wall-clock time after a change of time zone', async () => {
  setTimeZone('Europe/Berlin');
  const context = await createTestContext({ now: '2027-05-09T09:00' });
  await addTestTask(context, { ...REMINDER, dueDate: '2027-05-10' });
  expect(await listFireTimes(context)).toEqual(['2027-05-10T15:00Z']);

  setTimeZone('America/New_York');

  expect(await listFireTimes(await launchTestContext(context))).toEqual(['2027-05-10T21:00Z']);
});

it.each<[string, (context: TestContext, rootId: string) => Promise<void>]>([
  ['deleted', deleteTask],
  [
    'completed with it',
    (context, rootId) => markTaskDone(context, rootId, { includesOpenDescendants: true }),
  ],
  ['archived with its area', (context) => archiveArea(context, WORK_AREA_ID)],
])('cancels the reminder of a task whose grandparent is %s', async (_, closeRoot) => {
  const context = await createTestContext();
  const [root, child] = await addTaskChain(context, ['A', 'B']);
  await addTestTask(context, { ...REMINDER, parentId: child.id });

  await closeRoot(context, root.id);

  expect(await listFireTimes(context)).toEqual([]);
});

it('schedules the earliest 60 remaining reminders at launch', async () => {
  const context = await createTestContext();
  const dueDates = Array.from({ length: 70 }, (_, index) => addDaysToIsoDate('2027-05-11', index));
  for (const dueDate of dueDates) await addTestTask(context, { ...REMINDER, dueDate });
  await waitForReminders(context);
  context.clock.setNow('2027-05-17T09:00');

  const fireTimes = await listFireTimes(await launchTestContext(context));

  expect(fireTimes).toEqual(dueDates.slice(6, 66).map((date) => `${date}T17:00Z`));
});

it('flags a scheduling failure without failing the save', async () => {
  const context = await createTestContext();
  jest.spyOn(context.notifications, 'scheduleReminder').mockRejectedValue(new Error('Too many alarms'));

  await addTestTask(context, REMINDER);
  await waitForReminders(context);

  expect(context.session.getState().hasSchedulingFailure).toBe(true);
});

it('schedules saved reminders once notifications are allowed', async () => {
  const context = await createTestContext();
  context.notifications.permission = 'denied';
  await addTestTask(context, REMINDER);
  expect(await listFireTimes(context)).toEqual([]);

  await enableNotifications(context);

  expect(await listFireTimes(context)).toEqual(['2027-05-11T17:00Z']);
});

it('schedules pending reminders again once exact alarms are allowed', async () => {
  const context = await createTestContext();
  context.notifications.allowsExactAlarms = false;
  await addTestTask(context, REMINDER);
  await waitForReminders(context);
  const scheduleReminder = jest.spyOn(context.notifications, 'scheduleReminder');

  await enableExactAlarms(context);

  expect(scheduleReminder).toHaveBeenCalledTimes(1);
});
