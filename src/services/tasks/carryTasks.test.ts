import { createTestContext, FITNESS_AREA_ID } from '../../../tests/helpers/createTestContext';
import { addTestTask, getStoredTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { archiveArea } from '../areas/areaWrites';
import { carryOverdueTasks, carryTask } from './carryTasks';

it.each([
  ['2027-05-11T09:00', '2027-05-03', '2027-05-11'],
  ['2027-05-11T09:00', '2027-05-11', '2027-05-12'],
  ['2027-05-11T01:00', '2027-05-10', '2027-05-11'],
])('at %s carries a task due %s to %s', async (now, dueDate, expectedDate) => {
  const context = await createTestContext({ now });
  const task = await addTestTask(context, { dueDate });

  await carryTask(context, task.id);

  expect(await getStoredTask(context, task.id)).toEqual({ ...task, dueDate: expectedDate, carryCount: 1 });
});

it('carries every overdue task and no other', async () => {
  const context = await createTestContext();
  for (const dueDate of ['2027-05-01', '2027-05-10', '2027-05-11', null])
    await addTestTask(context, { dueDate });

  await carryOverdueTasks(context);

  expect((await listStoredTasks(context)).map((task) => task.carryCount)).toEqual([1, 1, 0, 0]);
});

it('leaves the overdue tasks of an archived area', async () => {
  const context = await createTestContext();
  await addTestTask(context, { areaId: FITNESS_AREA_ID, dueDate: '2027-05-10' });
  await archiveArea(context, FITNESS_AREA_ID);

  expect(await carryOverdueTasks(context)).toBe(0);
});
