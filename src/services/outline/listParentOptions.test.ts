import {
  createTestContext,
  FITNESS_AREA_ID,
  WORK_AREA_ID,
  type TestContext,
} from '../../../tests/helpers/createTestContext';
import { addTaskChain, addTestTask } from '../../../tests/helpers/tasks';
import { archiveArea } from '../areas/areaWrites';
import { markTaskDone } from '../tasks/closeTasks';
import { getTaskDetail } from '../tasks/getTaskDetail';
import { listParentOptions } from './listParentOptions';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function listTitles({ areaId = WORK_AREA_ID, taskId }: { areaId?: string; taskId?: string } = {}) {
  const subtree = taskId ? await getTaskDetail(context, taskId) : null;
  const options = await listParentOptions(context, areaId, subtree ?? undefined);
  return options.map(({ task }) => task.title);
}

it('offers the first three levels for a new task', async () => {
  await addTaskChain(context, ['A', 'B', 'C', 'D']);

  expect(await listTitles()).toEqual(['A', 'B', 'C']);
});

it('leaves out the task itself and its descendants', async () => {
  const [, task] = await addTaskChain(context, ['A', 'B', 'C']);

  expect(await listTitles({ taskId: task.id })).toEqual(['A']);
});

it('leaves out a parent under which the subtree would reach a fifth level', async () => {
  await addTaskChain(context, ['A', 'B', 'C']);
  const [task] = await addTaskChain(context, ['X', 'Y']);

  expect(await listTitles({ taskId: task.id })).toEqual(['A', 'B']);
});

it('leaves out a done task but not its open subtask', async () => {
  const [task] = await addTaskChain(context, ['A', 'B']);
  await markTaskDone(context, task.id);

  expect(await listTitles()).toEqual(['B']);
});

it('leaves out the tasks of an archived area', async () => {
  await addTestTask(context, { areaId: FITNESS_AREA_ID });
  await archiveArea(context, FITNESS_AREA_ID);

  expect(await listTitles()).toEqual([]);
});

it('lists the given area first', async () => {
  await addTestTask(context, { title: 'Report' });
  await addTestTask(context, { title: 'Run', areaId: FITNESS_AREA_ID });

  expect(await listTitles({ areaId: FITNESS_AREA_ID })).toEqual(['Run', 'Report']);
});

it('names the ancestors of each option from the root', async () => {
  await addTaskChain(context, ['A', 'B', 'C']);

  const options = await listParentOptions(context, WORK_AREA_ID);

  expect(options.map((option) => option.ancestorTitles)).toEqual([[], ['A'], ['A', 'B']]);
});
