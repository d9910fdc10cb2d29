import { createTestContext, launchTestContext, WORK_AREA_ID } from '../../../tests/helpers/createTestContext';
import { addTestTask } from '../../../tests/helpers/tasks';
import { isOverdue } from '../../domain/tasks/carry';
import { archiveArea } from '../areas/areaWrites';
import { cancelTask, markTaskDone } from './closeTasks';
import { listTodayTasks } from './listTodayTasks';

const TODAY = '2027-05-11';

it.each([
  ['2027-05-11T03:59', false],
  ['2027-05-11T04:00', true],
])('at a launch at %s, a task due the day before is overdue: %s', async (now, expectedIsOverdue) => {
  const context = await createTestContext({ now: '2027-05-10T09:00' });
  const task = await addTestTask(context, { dueDate: '2027-05-10' });
  context.clock.setNow(now);

  const { today } = (await launchTestContext(context)).session.getState();

  expect(isOverdue(task, today)).toBe(expectedIsOverdue);
});

it('leaves out future and undated tasks', async () => {
  const context = await createTestContext();
  await addTestTask(context, { dueDate: '2027-05-12' });
  await addTestTask(context);

  expect(await listTodayTasks(context, TODAY)).toEqual([]);
});

it('keeps an overdue task at its index on the day of its completion', async () => {
  const context = await createTestContext();
  const first = await addTestTask(context, { dueDate: '2027-05-01' });
  const second = await addTestTask(context, { dueDate: TODAY });

  await markTaskDone(context, first.id);

  expect((await listTodayTasks(context, TODAY)).map((task) => task.id)).toEqual([first.id, second.id]);
});

it('drops a completed overdue task on the next day', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { dueDate: '2027-05-01' });

  await markTaskDone(context, task.id);

  expect(await listTodayTasks(context, '2027-05-12')).toEqual([]);
});

it('hides a cancelled task', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { dueDate: TODAY });

  await cancelTask(context, task.id);

  expect(await listTodayTasks(context, TODAY)).toEqual([]);
});

it('hides the tasks of an archived area', async () => {
  const context = await createTestContext();
  await addTestTask(context, { dueDate: TODAY });

  await archiveArea(context, WORK_AREA_ID);

  expect(await listTodayTasks(context, TODAY)).toEqual([]);
});

it('gives a subtask the title of its parent', async () => {
  const context = await createTestContext();
  const parent = await addTestTask(context, { title: 'Launch' });
  await addTestTask(context, { parentId: parent.id, dueDate: TODAY });

  expect(await listTodayTasks(context, TODAY)).toMatchObject([{ parentTitle: 'Launch' }]);
});
