import {
  createTestContext,
  FITNESS_AREA_ID,
  PERSONAL_AREA_ID,
  WORK_AREA_ID,
} from '../../../tests/helpers/createTestContext';
import { addTestTask } from '../../../tests/helpers/tasks';
import { listTodayTasks } from '../tasks/listTodayTasks';
import { listAreas } from './areaQueries';
import { addArea, archiveArea, editArea, reorderAreas, unarchiveArea } from './areaWrites';

it('adds an area after the others', async () => {
  const context = await createTestContext();

  await addArea(context, { name: ' Garden ', colour: 'teal', icon: 'home' });

  expect((await listAreas(context)).at(-1)).toMatchObject({ name: 'Garden', isDefault: false });
});

it.each([
  [' ', 'Give the area a name.'],
  ['a'.repeat(31), 'over the limit of 30'],
  ['fitness', 'already have an area'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  const context = await createTestContext();

  await expect(editArea(context, WORK_AREA_ID, { name })).rejects.toThrow(expectedMessage);
});

it('reorders areas', async () => {
  const context = await createTestContext();

  await reorderAreas(context, [PERSONAL_AREA_ID, WORK_AREA_ID]);

  expect((await listAreas(context)).map((area) => area.name)).toEqual(['Personal', 'Work', 'Fitness']);
});

it('refuses to archive the last active area', async () => {
  const context = await createTestContext();
  await archiveArea(context, WORK_AREA_ID);
  await archiveArea(context, FITNESS_AREA_ID);

  await expect(archiveArea(context, PERSONAL_AREA_ID)).rejects.toThrow('Keep at least one area.');
});

it('shows the tasks of an unarchived area again', async () => {
  const context = await createTestContext();
  await addTestTask(context, { dueDate: '2027-05-11' });
  await archiveArea(context, WORK_AREA_ID);

  await unarchiveArea(context, WORK_AREA_ID);

  expect(await listTodayTasks(context, '2027-05-11')).toHaveLength(1);
});
