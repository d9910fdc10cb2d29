import {
  createTestContext,
  FITNESS_AREA_ID,
  type TestContext,
  WORK_AREA_ID,
} from '../../../tests/helpers/createTestContext';
import { addTaskChain, addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { getActiveOutline } from '../outline/outlineQueries';
import { markTaskDone } from './closeTasks';
import { moveTask } from './moveTask';

const WORK_ROOT = { areaId: WORK_AREA_ID, parentId: null, position: 'last' } as const;

async function createSiblings() {
  const context = await createTestContext();
  const a = await addTestTask(context, { title: 'A' });
  const b = await addTestTask(context, { title: 'B' });
  const c = await addTestTask(context, { title: 'C' });
  return { context, a, b, c };
}

async function listRootTitles(context: TestContext) {
  return (await getActiveOutline(context, WORK_AREA_ID)).map(({ task }) => task.title);
}

it('moves a task before its siblings', async () => {
  const { context, c } = await createSiblings();

  await moveTask(context, c.id, { ...WORK_ROOT, position: 'first' });

  expect(await listRootTitles(context)).toEqual(['C', 'A', 'B']);
});

it('moves a task between two siblings', async () => {
  const { context, a, b } = await createSiblings();

  await moveTask(context, a.id, { ...WORK_ROOT, position: { afterTaskId: b.id } });

  expect(await listRootTitles(context)).toEqual(['B', 'A', 'C']);
});

it('keeps the order when repeated moves use up the gap between two sort indexes', async () => {
  const { context, a, b, c } = await createSiblings();

  for (let moveIndex = 0; moveIndex < 40; moveIndex += 1) {
    const [movedTask, otherTask] = moveIndex % 2 === 0 ? [c, b] : [b, c];
    await moveTask(context, movedTask.id, { ...WORK_ROOT, position: { afterTaskId: a.id } });
    expect(await listRootTitles(context)).toEqual(['A', movedTask.title, otherTask.title]);
  }
});

it('moves a subtask out of a new occurrence to the index before it', async () => {
  const context = await createTestContext();
  const repeatRule = { unit: 'day' as const, interval: 1, weekdays: [] };
  const parent = await addTestTask(context, { title: 'Workout', repeatRule });
  await addTestTask(context, { title: 'Stretch', parentId: parent.id });
  context.clock.advanceMinutes(1);
  await markTaskDone(context, parent.id);
  const [, , , subtaskCopy] = await listStoredTasks(context);

  await moveTask(context, subtaskCopy.id, { ...WORK_ROOT, position: { afterTaskId: parent.id } });

  expect(await listRootTitles(context)).toEqual(['Workout', 'Stretch', 'Workout']);
});

it('takes the subtree to another area', async () => {
  const context = await createTestContext();
  const [root] = await addTaskChain(context, ['A', 'B', 'C']);

  await moveTask(context, root.id, { ...WORK_ROOT, areaId: FITNESS_AREA_ID });

  const areaIds = (await listStoredTasks(context)).map((task) => task.areaId);
  expect(areaIds).toEqual([FITNESS_AREA_ID, FITNESS_AREA_ID, FITNESS_AREA_ID]);
});

it.each([
  ['C', 'inside itself'],
  ['A', 'inside itself'],
  ['Level 2', '4 levels'],
])('refuses to move the chain A > B > C under %s', async (parentTitle, expectedMessage) => {
  const context = await createTestContext();
  const [root] = await addTaskChain(context, ['A', 'B', 'C']);
  await addTaskChain(context, ['Level 1', 'Level 2']);
  const tasks = await listStoredTasks(context);
  const parentId = tasks.find((task) => task.title === parentTitle)?.id ?? null;

  await expect(moveTask(context, root.id, { ...WORK_ROOT, parentId })).rejects.toThrow(expectedMessage);

  expect(await listStoredTasks(context)).toEqual(tasks);
});
