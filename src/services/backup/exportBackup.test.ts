import { exportText, ignoreProgress, readBackupText } from '../../../tests/helpers/backups';
import { createTestContext } from '../../../tests/helpers/createTestContext';
import { setSubscription } from '../../../tests/helpers/rewards';
import { addCompletedTasks, addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { markTaskDone } from '../tasks/closeTasks';
import { exportBackup } from './exportBackup';

/** Spans three pages. */
const LARGE_TASK_COUNT = 1100;

async function createLargeContext() {
  const context = await createTestContext();
  await addCompletedTasks(context, LARGE_TASK_COUNT);
  return context;
}

afterEach(() => jest.restoreAllMocks());

it('names the file after the calendar date', async () => {
  const context = await createTestContext({ now: '2027-05-11T01:00' });

  await exportText(context);

  expect(context.documents.sharedDocuments[0]?.fileName).toBe('inktrail-2027-05-11.json');
});

it('writes the level and the node index beside the stored progress', async () => {
  const context = await createTestContext();
  await addCompletedTasks(context, 10);

  const { progress } = JSON.parse(await exportText(context));

  expect(progress).toMatchObject({ xp: 100, level: 1, nodeIndex: 3 });
});

it('omits the entitlement', async () => {
  const context = await createTestContext();
  await setSubscription(context, 'active');

  expect(await exportText(context)).not.toMatch(/entitlement|isPro|expiresAt/);
});

it('omits notification identifiers', async () => {
  const context = await createTestContext();
  await addTestTask(context, { dueDate: '2027-05-12', reminderOffsetMin: 5 });

  expect(await exportText(context)).not.toMatch(/notificationId|reminder-/);
});

it('writes a replacement character so that a restore accepts it', async () => {
  const context = await createTestContext();
  await addTestTask(context, { title: 'Caf\uFFFD' });

  const { tasks } = await readBackupText(await exportText(context));

  expect(tasks[0]?.title).toBe('Caf\uFFFD');
});

it('writes the tasks of several pages in row order', async () => {
  const context = await createLargeContext();

  const { tasks } = JSON.parse(await exportText(context));

  expect(tasks).toEqual((await listStoredTasks(context)).map((task, rowIndex) => ({ ...task, rowIndex })));
});

it('reports ascending progress that ends at 1', async () => {
  const context = await createLargeContext();
  const fractions: number[] = [];

  await exportBackup(context, async (fraction) => void fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it('excludes a write that starts while the snapshot is being read', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context);
  let completion: Promise<void> | undefined;

  const document = await exportBackup(context, async () => {
    completion ??= markTaskDone(context, task.id);
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
  await Promise.all([completion, document.share()]);

  expect(JSON.parse(context.documents.sharedDocuments[0]?.text ?? '')).toMatchObject({
    tasks: [{ status: 'open' }],
    awards: [],
  });
});

it.each([
  ['title', 200],
  ['notes', 5000],
])('accepts a task whose %s ended in a lone surrogate at the limit of %i', async (field, maxLength) => {
  const context = await createTestContext();
  await addTestTask(context, { [field]: '\ud83e'.padStart(maxLength, 'a') });

  await expect(exportBackup(context, ignoreProgress)).resolves.toBeDefined();
});

it('rejects data that a restore would refuse', async () => {
  const context = await createTestContext();
  await context.sqlConnection.runScript("UPDATE areas SET colour = 'pink'");

  await expect(exportBackup(context, ignoreProgress)).rejects.toThrow(
    'Area 1 (“Work”) has an invalid “colour”',
  );
});

it('rejects when the pages add up to more than the size limit', async () => {
  const context = await createTestContext();
  jest.spyOn(TextEncoder.prototype, 'encode').mockReturnValue(new Uint8Array(20_000_000));

  await expect(exportBackup(context, ignoreProgress)).rejects.toThrow('larger than the 100 MB');
});
