import { screen, within } from '@testing-library/react-native';
import { saveCollapsedTaskIds } from '../../src/services/outline/collapsedTaskIds';
import { getActiveOutline } from '../../src/services/outline/outlineQueries';
import { markTaskDone } from '../../src/services/tasks/closeTasks';
import { createTestContext, WORK_AREA_ID } from '../helpers/createTestContext';
import { renderWorkOutline } from '../helpers/outlineScreen';
import { pressControl, runAccessibilityAction } from '../helpers/renderApp';
import { addTestTask } from '../helpers/tasks';

it('acceptance 2: a parent with a done child of weight 3 and an open child of weight 1 shows 75%', async () => {
  const context = await createTestContext();
  const parent = await addTestTask(context, { title: 'Website' });
  const doneChild = await addTestTask(context, { parentId: parent.id, weight: 3 });
  await addTestTask(context, { parentId: parent.id, weight: 1 });
  await markTaskDone(context, doneChild.id);

  await renderWorkOutline(context);

  const parentToggle = screen.getByRole('button', { name: /^Subtasks of Website/ });
  expect(within(parentToggle).getByText('75%')).toBeOnTheScreen();
});

it('expands, ticks, moves up and carries with screen-reader actions only', async () => {
  const context = await createTestContext();
  const parent = await addTestTask(context, { title: 'Website' });
  await addTestTask(context, { title: 'Write', parentId: parent.id });
  await addTestTask(context, { title: 'Proofread', parentId: parent.id, dueDate: '2027-05-11' });
  await saveCollapsedTaskIds(context, [parent.id]);
  await renderWorkOutline(context);

  await runAccessibilityAction(/^Website/, 'Expand');
  await pressControl('checkbox', 'Write');
  await runAccessibilityAction(/^Proofread/, 'Move up');
  await runAccessibilityAction(/^Proofread/, 'Carry to tomorrow');

  const [root] = await getActiveOutline(context, WORK_AREA_ID);
  expect(root?.children.map(({ task }) => task)).toMatchObject([
    { title: 'Proofread', status: 'open', dueDate: '2027-05-12', carryCount: 1 },
    { title: 'Write', status: 'done' },
  ]);
});
