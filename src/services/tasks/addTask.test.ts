import { createTestContext, FITNESS_AREA_ID } from '../../../tests/helpers/createTestContext';
import { addTaskChain, addTestTask, getStoredTask } from '../../../tests/helpers/tasks';
import type { TaskInput } from './addTask';

async function addAndReadTask(input: Partial<TaskInput>) {
  const context = await createTestContext();
  const { id } = await addTestTask(context, input);
  return getStoredTask(context, id);
}

it('trims the title and joins pasted lines', async () => {
  expect((await addAndReadTask({ title: '  Pay\r\n\trent ' })).title).toBe('Pay rent');
});

it('stores SQL syntax in a title as text', async () => {
  const title = `100% "done"'); DROP TABLE tasks; --`;

  expect((await addAndReadTask({ title })).title).toBe(title);
});

it('refuses a blank title', async () => {
  await expect(addAndReadTask({ title: ' \n' })).rejects.toThrow('Give the task a title.');
});

it('counts the title limit in code points', async () => {
  const title = '🦊'.repeat(200);

  expect((await addAndReadTask({ title })).title).toBe(title);
});

it('refuses a title above 200 characters', async () => {
  await expect(addAndReadTask({ title: 'a'.repeat(201) })).rejects.toThrow(
    '1 character over the limit of 200',
  );
});

it('refuses notes above 5,000 characters', async () => {
  await expect(addAndReadTask({ notes: 'a'.repeat(5002) })).rejects.toThrow('over the limit of 5,000');
});

it.each([
  [0, 1],
  [11, 10],
])('clamps a weight of %i to %i', async (weight, expectedWeight) => {
  expect((await addAndReadTask({ weight })).weight).toBe(expectedWeight);
});

it('refuses a reminder offset that an export would refuse', async () => {
  await expect(addAndReadTask({ reminderOffsetMin: 31 * 24 * 60 })).rejects.toThrow('up to 30 days');
});

it.each([0, 366])('refuses a repeat interval of %i, which an export would refuse', async (interval) => {
  const repeatRule = { unit: 'day' as const, interval, weekdays: [] };

  await expect(addAndReadTask({ repeatRule })).rejects.toThrow('every 1 to 365 days');
});

it('dates a task today when it has only a time', async () => {
  expect((await addAndReadTask({ dueTime: '15:00' })).dueDate).toBe('2027-05-11');
});

it('puts a subtask in the area of its parent', async () => {
  const context = await createTestContext();
  const parent = await addTestTask(context, { areaId: FITNESS_AREA_ID });

  expect((await addTestTask(context, { parentId: parent.id })).areaId).toBe(FITNESS_AREA_ID);
});

it('refuses a fifth level', async () => {
  const context = await createTestContext();

  await expect(addTaskChain(context, ['1', '2', '3', '4', '5'])).rejects.toThrow('4 levels');
});
