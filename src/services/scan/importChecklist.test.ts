import {
  createTestContext,
  PERSONAL_AREA_ID,
  type TestContext,
  WORK_AREA_ID,
} from '../../../tests/helpers/createTestContext';
import { addTestImports, createTestReview, importLines } from '../../../tests/helpers/reviews';
import { addTaskChain, addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { acceptSuggestion, setLineKept } from '../../domain/review/lineEdits';
import { getProgress } from '../rewards/getProgress';
import { saveStoreAnswer } from '../subscription/entitlement';
import { getImportQuota } from './getImportQuota';
import { importChecklist } from './importChecklist';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function getParentTitle(title: string) {
  const tasks = await listStoredTasks(context);
  const parentId = tasks.find((task) => task.title === title)?.parentId;
  return tasks.find((task) => task.id === parentId)?.title;
}

describe('new tasks', () => {
  it('get the target area, the target date and the source "scan"', async () => {
    const review = await createTestReview(context, ['Buy milk']);

    await importChecklist(context, { ...review, areaId: PERSONAL_AREA_ID, dueDate: '2027-05-15' });

    expect(await listStoredTasks(context)).toMatchObject([
      { title: 'Buy milk', areaId: PERSONAL_AREA_ID, dueDate: '2027-05-15', source: 'scan' },
    ]);
  });

  it('follow the existing tasks in page order', async () => {
    await addTestTask(context, { title: 'A' });

    await importLines(context, ['B', 'C']);

    const sortIndexes = (await listStoredTasks(context)).map((task) => task.sortIndex);
    expect(sortIndexes).toEqual([...new Set(sortIndexes)].sort((first, second) => first - second));
  });

  it('are done without an award when their line is ticked', async () => {
    await importLines(context, ['[x] Buy milk']);

    expect(await listStoredTasks(context)).toMatchObject([{ status: 'done' }]);
    expect(await getProgress(context)).toMatchObject({ xp: 0, coins: 0 });
  });

  it('get the date, time and default reminder of an accepted suggestion', async () => {
    const review = await createTestReview(context, ['Call dentist Friday 3pm']);

    await importChecklist(context, { ...review, lines: review.lines.map(acceptSuggestion) }, 15);

    expect(await listStoredTasks(context)).toMatchObject([
      { title: 'Call dentist', dueDate: '2027-05-14', dueTime: '15:00', reminderOffsetMin: 15 },
    ]);
  });

  it('keep their whole text when the suggestion is not accepted', async () => {
    await importLines(context, ['Call dentist Friday 3pm']);

    expect(await listStoredTasks(context)).toMatchObject([
      { title: 'Call dentist Friday 3pm', dueDate: '2027-05-11', dueTime: null },
    ]);
  });

  it('go under the closest kept ancestor', async () => {
    const review = await createTestReview(context, ['Trip', '  Bag', '    Boots']);
    const lines = review.lines.map((line) => setLineKept(line, line.title !== 'Bag'));

    await importChecklist(context, { ...review, lines });

    expect(await getParentTitle('Boots')).toBe('Trip');
  });

  it('go under a matched task, in its area', async () => {
    const parent = await addTestTask(context, { title: 'Trip', areaId: PERSONAL_AREA_ID });

    await importChecklist(context, await createTestReview(context, ['Trip', '  Boots'], WORK_AREA_ID));

    expect(await listStoredTasks(context)).toMatchObject([
      { title: 'Trip' },
      { title: 'Boots', parentId: parent.id, areaId: PERSONAL_AREA_ID },
    ]);
  });

  it('stay on the fourth level under a matched task of that level', async () => {
    await addTaskChain(context, ['Trip', 'Bag', 'Boots', 'Laces']);

    await importLines(context, ['Laces', '  Measure']);

    expect(await getParentTitle('Measure')).toBe('Boots');
  });
});

describe('a ticked match', () => {
  it('completes its task with the normal award', async () => {
    await addTestTask(context, { title: 'Buy milk', weight: 2 });

    await importLines(context, ['[x] Buy milk']);

    expect(await listStoredTasks(context)).toMatchObject([{ status: 'done' }]);
    expect(await getProgress(context)).toMatchObject({ xp: 20, coins: 1 });
  });

  it('completes one occurrence of a repeating task when it is scanned twice in a day', async () => {
    const repeatRule = { unit: 'day' as const, interval: 1, weekdays: [] };
    await addTestTask(context, { title: 'Stretch', dueDate: '2027-05-11', repeatRule });
    await importLines(context, ['[x] Stretch']);

    await importLines(context, ['[x] Stretch', 'Buy milk']);

    expect(await listStoredTasks(context)).toMatchObject([
      { title: 'Stretch', status: 'done' },
      { title: 'Stretch', status: 'open', dueDate: '2027-05-12' },
      { title: 'Buy milk' },
    ]);
  });

  it('copies a new subtask on the same page into the next occurrence', async () => {
    const repeatRule = { unit: 'day' as const, interval: 1, weekdays: [] };
    await addTestTask(context, { title: 'Workout', repeatRule });

    await importLines(context, ['[x] Workout', '  [x] Stretch']);

    const openTasks = (await listStoredTasks(context)).filter((task) => task.status === 'open');
    expect(openTasks.map((task) => task.title)).toEqual(['Workout', 'Stretch']);
  });
});

describe('the quota', () => {
  it('refuses a sixth import in a month', async () => {
    await addTestImports(context, 5);

    expect(await importLines(context, ['Buy milk'])).toEqual({ status: 'quotaExceeded' });
    expect(await listStoredTasks(context)).toHaveLength(5);
  });

  it('resets at midnight on the first of the month', async () => {
    await addTestImports(context, 5);
    context.clock.setNow('2027-06-01T00:00');

    expect(await importLines(context, ['Buy milk'])).toMatchObject({ remainingCount: 4 });
  });

  it('does not limit a Pro user', async () => {
    await addTestImports(context, 5);
    await saveStoreAnswer(context, { isPro: true, expiresAt: null });

    expect(await importLines(context, ['Buy milk'])).toMatchObject({
      status: 'imported',
      remainingCount: null,
    });
  });

  it('is not used by a Review that changes nothing', async () => {
    await addTestTask(context, { title: 'Buy milk' });

    await expect(importLines(context, ['Buy milk'])).rejects.toThrow('There is nothing new to import.');
    expect(await getImportQuota(context)).toMatchObject({ remainingCount: 5 });
  });
});

it('imports a Review once when it is submitted twice', async () => {
  const review = await createTestReview(context, ['Buy milk']);

  await Promise.all([importChecklist(context, review), importChecklist(context, review)]);

  expect(await listStoredTasks(context)).toHaveLength(1);
  expect(await getImportQuota(context)).toMatchObject({ remainingCount: 4 });
});

it('saves no task and no record when the commit fails', async () => {
  context.sqlConnection.failWrites();

  await expect(importLines(context, ['Buy milk'])).rejects.toThrow('disk I/O error');

  expect(await listStoredTasks(context)).toEqual([]);
  expect(await getImportQuota(context)).toMatchObject({ remainingCount: 5 });
});
