import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTestContext,
  FITNESS_AREA_ID,
  WORK_AREA_ID,
  type TestContext,
} from '../../../tests/helpers/createTestContext';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  pressTwice,
  renderApp,
  waitForIdle,
} from '../../../tests/helpers/renderApp';
import { addTestTask, listStoredTasks } from '../../../tests/helpers/tasks';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openQuickAdd(text: string) {
  await renderApp(context);
  await pressButton('Add');
  await enterText('Task title', text);
}

function getTitleInput() {
  return screen.getByLabelText('Task title');
}

async function runDuringSave(action: () => Promise<void>) {
  const resumeStatements = context.sqlConnection.pauseStatements();
  await pressButton('Add task');
  await action();
  resumeStatements();
  await waitForIdle();
}

it('adds a task with the defaults of Today on the return key', async () => {
  await openQuickAdd('Buy milk');

  await fireEvent(getTitleInput(), 'submitEditing');
  await waitForIdle();

  expect(await listStoredTasks(context)).toMatchObject([
    { title: 'Buy milk', dueDate: '2027-05-11', areaId: WORK_AREA_ID },
  ]);
});

it('stays open and says where the task went', async () => {
  await openQuickAdd('Swim tomorrow #fitness');

  await pressButton('Add task');

  expect(screen.getByText('Added to Fitness · Tomorrow')).toBeOnTheScreen();
  expect(getTitleInput()).toHaveDisplayValue('');
});

it('asks for a title when the field is blank', async () => {
  await openQuickAdd('  ');

  await pressButton('Add task');

  expect(screen.getByText('Give the task a title.')).toBeOnTheScreen();
});

it('keeps a title over the limit and names the excess', async () => {
  await openQuickAdd('a'.repeat(203));

  await pressButton('Add task');

  expect(screen.getByText('That is 3 characters over the limit of 200.')).toBeOnTheScreen();
  expect(getTitleInput()).toHaveDisplayValue('a'.repeat(203));
});

it('keeps the text and the choices when the save fails', async () => {
  await openQuickAdd('Buy milk tomorrow');
  await pressButton('Priority');
  await pressControl('radio', 'High');
  context.sqlConnection.failWrites();

  await pressButton('Add task');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(getTitleInput()).toHaveDisplayValue('Buy milk tomorrow');
  expect(screen.getByRole('button', { name: 'Priority, High' })).toBeOnTheScreen();
});

it('adds once and shows no error on a double tap', async () => {
  await openQuickAdd('Buy milk');

  await pressTwice(context, screen.getByRole('button', { name: 'Add task' }));

  expect(await listStoredTasks(context)).toHaveLength(1);
  expect(screen.queryByText('Give the task a title.')).not.toBeOnTheScreen();
});

it('accepts further tasks and text while a save is pending', async () => {
  await openQuickAdd('Buy milk');
  const resumeStatements = context.sqlConnection.pauseStatements();

  await pressButton('Add task');
  await enterText('Task title', 'Buy eggs');
  await pressButton('Add task');
  await enterText('Task title', 'Buy br');
  resumeStatements();
  await waitForIdle();

  expect(await listStoredTasks(context)).toMatchObject([{ title: 'Buy milk' }, { title: 'Buy eggs' }]);
  expect(getTitleInput()).toHaveDisplayValue('Buy br');
});

describe('a save that fails after the next title was started', () => {
  beforeEach(async () => {
    await openQuickAdd('Buy milk tomorrow');
    context.sqlConnection.failWrites();
    await runDuringSave(() => enterText('Task title', 'Call'));
  });

  it('leaves the next title unchanged', () => {
    expect(getTitleInput()).toHaveDisplayValue('Call');
  });

  it('adds the task once with its details on a double tap of Try again', async () => {
    context.sqlConnection.stopFailing();

    await pressTwice(context, screen.getByRole('button', { name: 'Try again' }));

    expect(await listStoredTasks(context)).toMatchObject([{ title: 'Buy milk', dueDate: '2027-05-12' }]);
  });

  it('counts both tasks when the sheet is closed', async () => {
    await pressButton('Dismiss');

    expect(screen.getByText('Discard 2 tasks?')).toBeOnTheScreen();
  });
});

describe('closing during a save', () => {
  it('closes once the save has succeeded', async () => {
    await openQuickAdd('Buy milk');

    await runDuringSave(() => pressButton('Dismiss'));
    await advanceTimers(1000);

    expect(screen.getByRole('checkbox', { name: 'Buy milk' })).toBeOnTheScreen();
  });

  it('stays open with the title when the save fails', async () => {
    await openQuickAdd('Buy milk');
    context.sqlConnection.failWrites();

    await runDuringSave(() => pressButton('Dismiss'));

    expect(getTitleInput()).toHaveDisplayValue('Buy milk');
  });
});

it('nests the next task under the one just added', async () => {
  await openQuickAdd('Workout #fitness');
  await pressButton('Add task');

  await pressButton('Add a subtask to Workout');
  await enterText('Task title', 'Squats');
  await pressButton('Add task');

  const [parent, child] = await listStoredTasks(context);
  expect(child).toMatchObject({ parentId: parent?.id, areaId: FITNESS_AREA_ID, dueDate: null });
});

it('keeps the text when closing is not confirmed', async () => {
  await openQuickAdd('Buy milk');

  await pressButton('Dismiss');
  await pressButton('Keep editing');

  expect(getTitleInput()).toHaveDisplayValue('Buy milk');
});

it('adds a subtask in the area of the chosen parent', async () => {
  const parent = await addTestTask(context, { title: 'Marathon', areaId: FITNESS_AREA_ID });
  await openQuickAdd('Buy shoes');

  await pressButton('Parent');
  await pressControl('radio', /^Marathon/);
  await pressButton('Add task');

  expect((await listStoredTasks(context))[1]).toMatchObject({ parentId: parent.id, areaId: FITNESS_AREA_ID });
});

it('keeps the parent off the next task after another area was chosen', async () => {
  await addTestTask(context, { title: 'Marathon', areaId: FITNESS_AREA_ID });
  await openQuickAdd('Buy shoes');
  await pressButton('Parent');
  await pressControl('radio', /^Marathon/);

  await pressButton('Area, Fitness');
  await pressControl('radio', 'Personal');
  await pressButton('Add task');

  expect(screen.getByRole('button', { name: 'Parent' })).toBeOnTheScreen();
});

it('sets any minute on a 12-hour clock', async () => {
  context.device.calendarPreferences.uses24HourClock = false;
  await openQuickAdd('Catch the train');

  await pressButton('Time');
  await pressControl('radio', 'PM');
  await pressControl('radio', 'Hour 12');
  await pressControl('radio', 'Minute 40');
  await pressButton('One minute later');
  await pressButton('Set time');

  expect(screen.getByRole('button', { name: 'Time, 12:41 PM' })).toBeOnTheScreen();
});

it('sets a date in another month from the calendar', async () => {
  await openQuickAdd('Renew passport');

  await pressButton('Date, Today');
  await pressButton('Next month');
  await pressButton('Thursday 3 June');

  expect(screen.getByRole('button', { name: 'Date, Thu 3 Jun' })).toBeOnTheScreen();
});
