import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import { addTaskChain, listStoredTasks } from '../../../tests/helpers/tasks';
import { cancelTask, markTaskDone } from './closeTasks';
import { reopenTask } from './reopenTask';

async function createChain() {
  const context = await createTestContext();
  const [root, , leaf] = await addTaskChain(context, ['A', 'B', 'C']);
  return { context, root, leaf };
}

async function listStatuses(context: TestContext) {
  return (await listStoredTasks(context)).map((task) => task.status);
}

it('completes only the named task by default', async () => {
  const { context, root } = await createChain();

  await markTaskDone(context, root.id);

  expect(await listStatuses(context)).toEqual(['done', 'open', 'open']);
});

it('leaves a cancelled descendant out of a cascade', async () => {
  const { context, root, leaf } = await createChain();
  await cancelTask(context, leaf.id);

  await markTaskDone(context, root.id, { includesOpenDescendants: true });

  expect(await listStatuses(context)).toEqual(['done', 'done', 'cancelled']);
});

it('unticks one task after a cascade', async () => {
  const { context, root } = await createChain();
  await markTaskDone(context, root.id, { includesOpenDescendants: true });

  await reopenTask(context, root.id);

  expect(await listStatuses(context)).toEqual(['open', 'done', 'done']);
});

it('cancels the open descendants with their parent', async () => {
  const { context, root, leaf } = await createChain();
  await markTaskDone(context, leaf.id);

  await cancelTask(context, root.id);

  expect(await listStatuses(context)).toEqual(['cancelled', 'cancelled', 'done']);
});

it('reopens only the descendants that were cancelled with their parent', async () => {
  const { context, root, leaf } = await createChain();
  await cancelTask(context, leaf.id);
  context.clock.advanceMinutes(1);
  await cancelTask(context, root.id);

  await reopenTask(context, root.id);

  expect(await listStatuses(context)).toEqual(['open', 'open', 'cancelled']);
});
