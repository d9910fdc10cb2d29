import {
  createTestContext,
  FITNESS_AREA_ID,
  PERSONAL_AREA_ID,
  WORK_AREA_ID,
} from '../../../tests/helpers/createTestContext';
import { createTestReview, importLines } from '../../../tests/helpers/reviews';
import { addTestTask } from '../../../tests/helpers/tasks';
import { archiveArea } from '../areas/areaWrites';
import { updateSettings } from '../settings/updateSettings';
import { cancelTask } from '../tasks/closeTasks';
import { importChecklist } from './importChecklist';

it('targets the first area and the planner date', async () => {
  const context = await createTestContext({ now: '2027-05-11T01:00' });

  expect(await createTestReview(context, ['Buy milk'])).toMatchObject({
    areaId: WORK_AREA_ID,
    dueDate: '2027-05-10',
  });
});

it('targets the preferred area', async () => {
  const context = await createTestContext();

  expect(await createTestReview(context, ['Run'], FITNESS_AREA_ID)).toMatchObject({
    areaId: FITNESS_AREA_ID,
  });
});

it('targets the area of the tasks that a rescan matches', async () => {
  const context = await createTestContext();
  await addTestTask(context, { title: 'Buy milk', areaId: PERSONAL_AREA_ID });

  expect(await createTestReview(context, ['Buy tea', 'Buy milk'])).toMatchObject({
    areaId: PERSONAL_AREA_ID,
  });
});

it('targets the area of the last import', async () => {
  const context = await createTestContext();
  await importChecklist(context, await createTestReview(context, ['Run'], FITNESS_AREA_ID));

  expect(await createTestReview(context, ['Stretch'])).toMatchObject({ areaId: FITNESS_AREA_ID });
});

it('targets the first area when the area of the last import is archived', async () => {
  const context = await createTestContext();
  await importChecklist(context, await createTestReview(context, ['Run'], FITNESS_AREA_ID));
  await archiveArea(context, FITNESS_AREA_ID);

  expect(await createTestReview(context, ['Stretch'])).toMatchObject({ areaId: WORK_AREA_ID });
});

it('matches no task in an archived area', async () => {
  const context = await createTestContext();
  await addTestTask(context, { title: 'Buy milk' });
  await archiveArea(context, WORK_AREA_ID);

  expect(await createTestReview(context, ['Buy milk'])).toMatchObject({ lines: [{ match: null }] });
});

it('matches no cancelled task', async () => {
  const context = await createTestContext();
  const task = await addTestTask(context, { title: 'Buy milk' });
  await cancelTask(context, task.id);

  expect(await createTestReview(context, ['Buy milk'])).toMatchObject({ lines: [{ match: null }] });
});

it.each([
  ['2027-05-18', true],
  ['2027-05-19', false],
])('on %s, a task completed on 2027-05-11 is matched: %s', async (date, isMatched) => {
  const context = await createTestContext();
  await importLines(context, ['[x] Buy milk']);
  context.clock.setNow(`${date}T09:00`);

  const { lines } = await createTestReview(context, ['[x] Buy milk']);

  expect(lines.some((line) => line.match !== null)).toBe(isMatched);
});

it('counts "tomorrow" from today after the day start moved past the current hour', async () => {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  await updateSettings(context, { dayStartHour: 11 });

  const { lines } = await createTestReview(context, ['Pay rent tomorrow']);

  expect(lines).toMatchObject([{ suggestion: { dueDate: '2027-05-12' } }]);
});
