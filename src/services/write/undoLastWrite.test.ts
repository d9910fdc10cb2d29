import { createTestContext, getPendingReminders } from '../../../tests/helpers/createTestContext';
import { addTestTask, getStoredTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { refreshSession } from '../launch/refreshSession';
import { markTaskDone } from '../tasks/closeTasks';
import { deleteTask } from '../tasks/deleteTask';
import { undoLastWrite } from './undoLastWrite';

async function createCompletedTask() {
  const context = await createTestContext();
  const task = await addTestTask(context);
  await markTaskDone(context, task.id);
  return { context, task };
}

it('schedules the reminder of a restored task again', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { dueTime: '17:00', reminderOffsetMin: 0 });
  await deleteTask(context, task.id);

  await undoLastWrite(context);

  expect(await getPendingReminders(context)).toMatchObject([{ taskId: task.id }]);
});

it('applies once when called twice at the same time', async () => {
  const { context, task } = await createCompletedTask();

  await Promise.all([undoLastWrite(context), undoLastWrite(context)]);

  expect(await listStoredTasks(context)).toEqual([task]);
});

it('stays available after the app returns to the foreground', async () => {
  const { context, task } = await createCompletedTask();
  await refreshSession(context);

  await undoLastWrite(context);

  expect((await getStoredTask(context, task.id)).status).toBe('open');
});

it('does nothing after a day rollover', async () => {
  const { context, task } = await createCompletedTask();
  context.clock.setNow('2027-05-12T04:00');

  await undoLastWrite(context);

  expect((await getStoredTask(context, task.id)).status).toBe('done');
});

it('does not reverse a write that was still in progress when it was called', async () => {
  const { context } = await createCompletedTask();

  const [addedTask] = await Promise.all([addTestTask(context), undoLastWrite(context)]);

  expect(await listStoredTasks(context)).toContainEqual(addedTask);
});
