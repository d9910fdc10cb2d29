import { createTestContext, WORK_AREA_ID } from '../../../tests/helpers/createTestContext';
import { addTaskChain, addTestTask } from '../../../tests/helpers/tasks';
import { markTaskDone } from '../tasks/closeTasks';
import { getAreaSummary } from './areaQueries';

it('gives an empty area a progress of 0', async () => {
  expect(await getAreaSummary(await createTestContext(), WORK_AREA_ID)).toMatchObject({ progress: 0 });
});

it.each([
  ['2027-06-09T09:00', 0.75],
  ['2027-06-10T09:00', 0],
])('at %s, a root task completed on 11 May gives a progress of %f', async (now, progress) => {
  const context = await createTestContext();
  await addTestTask(context);
  await markTaskDone(context, (await addTestTask(context, { weight: 3 })).id);

  context.clock.setNow(now);

  expect(await getAreaSummary(context, WORK_AREA_ID)).toMatchObject({ progress });
});

it('counts open tasks at every level', async () => {
  const context = await createTestContext();
  await addTaskChain(context, ['A', 'B', 'C']);

  expect(await getAreaSummary(context, WORK_AREA_ID)).toMatchObject({ openTaskCount: 3 });
});

it('lists the two open tasks that are due first', async () => {
  const context = await createTestContext();
  for (const dueDate of [null, '2027-05-20', '2027-05-12']) await addTestTask(context, { dueDate });

  const summary = await getAreaSummary(context, WORK_AREA_ID);

  expect(summary?.nextTasks.map((task) => task.dueDate)).toEqual(['2027-05-12', '2027-05-20']);
});
