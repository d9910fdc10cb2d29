import { createTestContext, WORK_AREA_ID } from '../../../tests/helpers/createTestContext';
import { addTaskChain, addTestTask } from '../../../tests/helpers/tasks';
import { markTaskDone } from '../tasks/closeTasks';
import { getActiveOutline, getFinishedOutline } from './outlineQueries';

it('keeps a done root active while it has an open descendant', async () => {
  const context = await createTestContext();
  const [root] = await addTaskChain(context, ['A', 'B']);

  await markTaskDone(context, root.id);

  expect(await getActiveOutline(context, WORK_AREA_ID)).toMatchObject([{ task: { title: 'A' } }]);
  expect(await getFinishedOutline(context, WORK_AREA_ID, 10)).toEqual({ roots: [], totalCount: 0 });
});

it('pages finished roots, most recent first', async () => {
  const context = await createTestContext();
  for (const title of ['A', 'B', 'C']) {
    await markTaskDone(context, (await addTestTask(context, { title })).id);
    context.clock.advanceMinutes(1);
  }

  expect(await getFinishedOutline(context, WORK_AREA_ID, 2)).toMatchObject({
    roots: [{ task: { title: 'C' } }, { task: { title: 'B' } }],
    totalCount: 3,
  });
});
