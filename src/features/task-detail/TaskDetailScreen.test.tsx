import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createTestContext,
  getPendingReminders,
  WORK_AREA_ID,
  type TestContext,
} from '../../../tests/helpers/createTestContext';
import {
  advanceTimers,
  emitLifecycleEvent,
  enterText,
  pressButton,
  pressControl,
  pressTwice,
  renderApp,
} from '../../../tests/helpers/renderApp';
import { addTestTask, getStoredTask, listStoredTasks } from '../../../tests/helpers/tasks';
import { archiveArea } from '../../services/areas/areaWrites';
import type { TaskInput } from '../../services/tasks/addTask';

const REMINDER_FIELDS = { dueTime: '15:00', reminderOffsetMin: 5 };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openTask(input: Partial<TaskInput> = {}) {
  const task = await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11', ...input });
  await renderApp(context);
  await pressButton(/^Pay rent/);
  return task;
}

it('returns to an open parent from the breadcrumb instead of opening it again', async () => {
  const parent = await addTestTask(context, { title: 'Move house', dueDate: '2027-05-11' });
  await addTestTask(context, { title: 'Pack', parentId: parent.id });
  await renderApp(context);
  await pressButton(/^Move house/);
  await pressButton(/^Pack/);

  await pressButton('Open Move house');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('opens once on a double tap of a row', async () => {
  await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11' });
  await renderApp(context);
  const row = screen.getByRole('button', { name: 'Pay rent' });

  await act(async () => {
    await fireEvent.press(row);
    await fireEvent.press(row);
  });
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

describe('title and notes', () => {
  it('saves after a pause without trimming the text being typed', async () => {
    const task = await openTask();

    await enterText('Title', 'Pay rent and ');
    await advanceTimers(1000);

    expect((await getStoredTask(context, task.id)).title).toBe('Pay rent and');
    expect(screen.getByLabelText('Title')).toHaveProp('value', 'Pay rent and ');
  });

  it('saves on going back', async () => {
    await openTask();

    await enterText('Title', 'Pay bills');
    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: 'Pay bills' })).toBeOnTheScreen();
  });

  it('saves when the app enters the background', async () => {
    const task = await openTask();

    await enterText('Notes', 'Flat 4');
    await emitLifecycleEvent(context, 'background');

    expect((await getStoredTask(context, task.id)).notes).toBe('Flat 4');
  });

  it('keeps notes over the limit when leaving is not confirmed', async () => {
    await openTask();

    await enterText('Notes', 'a'.repeat(5001));
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText('That is 1 character over the limit of 5,000.')).toBeOnTheScreen();
    expect(screen.getByText('5,001 / 5,000')).toBeOnTheScreen();
  });

  it('saves valid notes when an empty title is discarded', async () => {
    const task = await openTask();

    await enterText('Title', '');
    await enterText('Notes', 'Flat 4');
    await pressButton('Back');
    await pressButton('Discard');

    expect(await getStoredTask(context, task.id)).toMatchObject({ title: 'Pay rent', notes: 'Flat 4' });
  });

  it('keeps the text and shows the error when the save fails', async () => {
    await openTask();
    context.sqlConnection.failWrites();

    await enterText('Notes', 'Flat 4');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Flat 4');
  });

  it('leaves without a question after deleting a task whose title was cleared', async () => {
    await openTask();

    await enterText('Title', '');
    await pressButton('More actions');
    await pressButton('Delete task');

    expect(screen.getByText(/^Nothing planned/)).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('counts both of two quick taps on the weight stepper', async () => {
    const task = await openTask();

    await pressTwice(context, screen.getByRole('button', { name: 'Increase weight' }));

    expect((await getStoredTask(context, task.id)).weight).toBe(3);
  });

  it('reverts the priority when the save fails', async () => {
    await openTask({ priority: 'low' });
    context.sqlConnection.failWrites();

    await pressControl('radio', 'High');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
  });

  it('shows the carry history', async () => {
    await openTask({ dueDate: '2027-05-03' });

    await pressButton('Carry to today');
    await pressButton('Carry to tomorrow');

    expect(screen.getByText('carried 2×, first planned 3 May')).toBeOnTheScreen();
  });

  it('skips one occurrence on a double tap', async () => {
    await openTask({ repeatRule: { unit: 'month', interval: 1, weekdays: [] } });

    await pressTwice(context, screen.getByRole('button', { name: 'Skip this time' }));

    expect(await listStoredTasks(context)).toMatchObject([
      { status: 'cancelled' },
      { status: 'open', dueDate: '2027-06-11' },
    ]);
  });

  it('says that the area is archived', async () => {
    const task = await addTestTask(context);
    await archiveArea(context, WORK_AREA_ID);
    context.notifications.emitResponse({ responseId: 'tap', taskId: task.id, action: 'open' });

    await renderApp(context);

    expect(await screen.findByText(/^Work is archived/)).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  it.each([
    ['granted', 0],
    ['blocked', null],
  ] as const)('with permission %s, a first time sets the offset to %s', async (permission, expected) => {
    context.notifications.permission = permission;
    const task = await openTask();

    await pressButton('Time, None');
    await pressButton('15:00');

    expect(await getStoredTask(context, task.id)).toMatchObject({
      dueTime: '15:00',
      reminderOffsetMin: expected,
    });
  });

  it('opens the system settings from the warning when notifications are blocked', async () => {
    context.notifications.permission = 'blocked';
    await openTask(REMINDER_FIELDS);

    await pressButton('Turn on');

    expect(context.device.systemSettingsOpenCount).toBe(1);
  });

  it('schedules again from the warning after a failure', async () => {
    const scheduleSpy = jest
      .spyOn(context.notifications, 'scheduleReminder')
      .mockRejectedValue(new Error('unavailable'));
    await openTask(REMINDER_FIELDS);
    scheduleSpy.mockRestore();

    await pressButton('Try again');

    expect(await getPendingReminders(context)).toHaveLength(1);
  });

  it('removes the hint once exact alarms are allowed', async () => {
    context.notifications.allowsExactAlarms = false;
    await openTask(REMINDER_FIELDS);

    await pressButton('Allow exact alarms');

    expect(screen.queryByText(/may arrive late/)).not.toBeOnTheScreen();
  });
});
