import { screen } from '@testing-library/react-native';
import { createTestContext } from '../helpers/createTestContext';
import { pressControl, renderApp, runAccessibilityAction } from '../helpers/renderApp';
import { addTestTask, getStoredTask } from '../helpers/tasks';

it('acceptance 3: carrying a task from yesterday dates it today and keeps its context', async () => {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  const task = await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-10', notes: 'Flat 4' });
  await renderApp(context);

  await runAccessibilityAction(/^Pay rent/, 'Carry to today');

  expect(await getStoredTask(context, task.id)).toMatchObject({
    dueDate: '2027-05-11',
    carryCount: 1,
    originalDueDate: '2027-05-10',
    notes: 'Flat 4',
  });
});

it('acceptance 7: completing one of two tasks planned at 09:00, one high priority, scores 70', async () => {
  const context = await createTestContext({ now: '2027-05-11T09:00' });
  await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11', priority: 'high' });
  await addTestTask(context, { title: 'Buy milk', dueDate: '2027-05-11' });
  await renderApp(context);

  await pressControl('checkbox', 'Buy milk');

  expect(screen.getByRole('button', { name: /^70 Momentum/ })).toBeOnTheScreen();
});
