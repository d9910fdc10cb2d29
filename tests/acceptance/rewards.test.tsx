import { screen } from '@testing-library/react-native';
import { markTaskDone } from '../../src/services/tasks/closeTasks';
import { createTestContext } from '../helpers/createTestContext';
import { pressControl, pressTab, renderApp } from '../helpers/renderApp';
import { addCompletedTasks, addTestTask } from '../helpers/tasks';

it('acceptance 8: unticking a completed task of weight 2 takes back 20 XP and 1 coin', async () => {
  const context = await createTestContext();
  await addCompletedTasks(context, 3);
  const task = await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11', weight: 2 });
  await markTaskDone(context, task.id);
  await renderApp(context);
  await pressTab('Adventure');
  expect(screen.getByLabelText('Level 0, 50 of 100 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance: 4 coins')).toBeOnTheScreen();

  await pressTab('Today');
  await pressControl('checkbox', 'Pay rent');
  await pressTab('Adventure');

  expect(screen.getByLabelText('Level 0, 30 of 100 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance: 3 coins')).toBeOnTheScreen();
});
