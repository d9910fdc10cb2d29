import {
  createTestContext,
  getPendingReminders,
  launchTestContext,
  waitForReminders,
  WORK_AREA_ID,
} from '../../../tests/helpers/createTestContext';
import { addTestTask } from '../../../tests/helpers/tasks';
import { archiveArea } from '../areas/areaWrites';
import { deleteAllData } from '../backup/deleteAllData';
import { reconcileReminders } from './reconcileReminders';

const SYSTEM_ERROR = new Error('The notification service rejected the request');

async function createPendingReminders() {
  const context = await createTestContext();
  await addTestTask(context, { title: 'First', dueTime: '17:00', reminderOffsetMin: 0 });
  await addTestTask(context, { title: 'Second', dueTime: '18:00', reminderOffsetMin: 0 });
  await waitForReminders(context);
  return context;
}

it('schedules the later reminders when one cannot be scheduled', async () => {
  const context = await createPendingReminders();
  await context.notifications.clearAllReminders();
  jest.spyOn(context.notifications, 'scheduleReminder').mockRejectedValueOnce(SYSTEM_ERROR);

  await reconcileReminders(context);

  expect(await getPendingReminders(context)).toMatchObject([{ title: 'Second' }]);
});

it('cancels the later reminders when one cannot be cancelled', async () => {
  const context = await createPendingReminders();
  jest.spyOn(context.notifications, 'cancelReminder').mockRejectedValueOnce(SYSTEM_ERROR);

  await archiveArea(context, WORK_AREA_ID);

  expect(await getPendingReminders(context)).toMatchObject([{ title: 'First' }]);
});

it('repeats a failed cancellation in the next run', async () => {
  const context = await createPendingReminders();
  jest.spyOn(context.notifications, 'cancelReminder').mockRejectedValueOnce(SYSTEM_ERROR);
  await archiveArea(context, WORK_AREA_ID);

  await reconcileReminders(context);

  expect(await getPendingReminders(context)).toEqual([]);
});

it('schedules the listed reminders again when the run at launch failed', async () => {
  const previousContext = await createPendingReminders();
  jest.spyOn(previousContext.notifications, 'listPendingReminders').mockRejectedValueOnce(SYSTEM_ERROR);
  const context = await launchTestContext(previousContext);
  await waitForReminders(context);
  const scheduleReminder = jest.spyOn(context.notifications, 'scheduleReminder');

  await reconcileReminders(context);

  expect(scheduleReminder).toHaveBeenCalledTimes(2);
});

it('cancels at launch the reminders that deleting all data could not clear', async () => {
  const context = await createPendingReminders();
  jest.spyOn(context.notifications, 'clearAllReminders').mockRejectedValueOnce(SYSTEM_ERROR);
  await deleteAllData(context);

  expect(await getPendingReminders(await launchTestContext(context))).toEqual([]);
});
