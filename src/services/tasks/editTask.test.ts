import { createTestContext } from '../../../tests/helpers/createTestContext';
import { addTestTask, getStoredTask } from '../../../tests/helpers/tasks';
import { carryTask } from './carryTasks';
import { editTask } from './editTask';

it('keeps the fields that an edit does not name', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { notes: 'Flat 4', dueDate: '2027-05-12', dueTime: '10:00' });

  await editTask(context, task.id, { priority: 'high' });

  expect(await getStoredTask(context, task.id)).toEqual({ ...task, priority: 'high' });
});

it('moves originalDueDate with the date until the first carry', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { dueDate: '2027-05-11' });

  await editTask(context, task.id, { dueDate: '2027-05-20' });

  expect(await getStoredTask(context, task.id)).toMatchObject({
    originalDueDate: '2027-05-20',
    carryCount: 0,
  });
});

it('keeps originalDueDate after a carry', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { dueDate: '2027-05-11' });
  await carryTask(context, task.id);

  await editTask(context, task.id, { dueDate: '2027-05-20' });

  expect((await getStoredTask(context, task.id)).originalDueDate).toBe('2027-05-11');
});

it('clears the time and the reminder with the date', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { dueTime: '10:00', reminderOffsetMin: 5 });

  await editTask(context, task.id, { dueDate: null });

  expect(await getStoredTask(context, task.id)).toMatchObject({ dueTime: null, reminderOffsetMin: null });
});
