import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext, FITNESS_AREA_ID } from '../../../tests/helpers/createTestContext';
import {
  advanceTimers,
  emitLifecycleEvent,
  pressButton,
  pressControl,
  pressTwice,
  renderApp,
  runAccessibilityAction,
} from '../../../tests/helpers/renderApp';
import { addTestTask, getStoredTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { getProgress } from '../../services/rewards/getProgress';

const TODAY = '2027-05-11';

async function renderToday(input = {}) {
  const context = await createTestContext();
  const task = await addTestTask(context, { title: 'Pay rent', dueDate: TODAY, ...input });
  await renderApp(context);
  return { context, task };
}

it('lists tasks by area, then priority, then time', async () => {
  const context = await createTestContext();
  await addTestTask(context, { title: 'Run', dueDate: TODAY, areaId: FITNESS_AREA_ID, priority: 'high' });
  await addTestTask(context, { title: 'Untimed', dueDate: TODAY });
  await addTestTask(context, { title: 'Timed', dueDate: TODAY, dueTime: '17:00' });
  await addTestTask(context, { title: 'Important', dueDate: TODAY, priority: 'med' });

  await renderApp(context);

  const titles = screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
  expect(titles).toEqual(['Important', 'Timed', 'Untimed', 'Run']);
});

it('marks a reminder that cannot arrive because notifications are denied', async () => {
  const { context } = await renderToday({ dueTime: '17:00', reminderOffsetMin: 5 });
  context.notifications.permission = 'blocked';

  await emitLifecycleEvent(context, 'foreground');

  expect(screen.getByText('Reminder off')).toBeOnTheScreen();
});

it('names a row by its visible text', async () => {
  await renderToday({ priority: 'high', weight: 3 });

  expect(screen.getByRole('button', { name: 'Pay rent, High, Weight 3' })).toBeOnTheScreen();
});

it('explains the icons of a row in its hint', async () => {
  await renderToday({ priority: 'high' });

  expect(screen.getByHintText('High priority')).toBeOnTheScreen();
});

describe('ticking a task', () => {
  it('shows the tick before the write has finished', async () => {
    const { context } = await renderToday();
    context.sqlConnection.pauseStatements();

    await fireEvent.press(screen.getByRole('checkbox'));

    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it('plays a haptic effect', async () => {
    const { context } = await renderToday();

    await pressControl('checkbox', 'Pay rent');

    expect(context.haptics.playedEffects).toEqual(['impact']);
  });

  it('shows the XP briefly', async () => {
    await renderToday({ weight: 3 });

    await pressControl('checkbox', 'Pay rent');
    expect(screen.getByText('+30 XP')).toBeOnTheScreen();

    await advanceTimers(3000);
    expect(screen.queryByText('+30 XP')).toBeNull();
  });

  it('shows the all-done state after the last task', async () => {
    await renderToday();

    await pressControl('checkbox', 'Pay rent');

    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });

  it('can be undone from the toast', async () => {
    await renderToday();
    await pressControl('checkbox', 'Pay rent');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('pays one reward for a double tap', async () => {
    const { context } = await renderToday();

    await pressTwice(context, screen.getByRole('checkbox'));

    expect((await getProgress(context)).xp).toBe(10);
  });

  it('reverts the tick and shows an error when the save fails', async () => {
    const { context } = await renderToday();
    context.sqlConnection.failWrites();

    await pressControl('checkbox', 'Pay rent');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it.each([
    ['Complete all', ['done', 'done']],
    ['Only this task', ['done', 'open']],
    ['Cancel', ['open', 'open']],
  ])('applies "%s" to a parent with an open subtask', async (choice, expectedStatuses) => {
    const { context, task } = await renderToday();
    await addTestTask(context, { parentId: task.id });

    await pressControl('checkbox', 'Pay rent');
    await pressButton(choice);

    expect((await listStoredTasks(context)).map(({ status }) => status)).toEqual(expectedStatuses);
  });
});

describe('carrying', () => {
  it('removes a task carried to tomorrow from the list', async () => {
    await renderToday();

    await runAccessibilityAction(/^Pay rent/, 'Carry to tomorrow');

    expect(screen.queryByText('Pay rent')).toBeNull();
  });

  it('carries overdue tasks once for a double tap on Carry all', async () => {
    const { context, task } = await renderToday({ dueDate: '2027-05-03' });

    await pressTwice(context, screen.getByRole('button', { name: 'Carry all' }));

    expect(await getStoredTask(context, task.id)).toMatchObject({ dueDate: TODAY, carryCount: 1 });
  });
});
