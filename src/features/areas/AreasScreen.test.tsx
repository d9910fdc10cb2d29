import { screen } from '@testing-library/react-native';
import {
  createTestContext,
  FITNESS_AREA_ID,
  PERSONAL_AREA_ID,
} from '../../../tests/helpers/createTestContext';
import { renderAreas } from '../../../tests/helpers/outlineScreen';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  pressTwice,
  renderApp,
  runAccessibilityAction,
  waitForPreloading,
} from '../../../tests/helpers/renderApp';
import { addCompletedTasks, addTestTask } from '../../../tests/helpers/tasks';
import { listAreas } from '../../services/areas/areaQueries';
import { archiveArea } from '../../services/areas/areaWrites';

function listCardNames() {
  return screen
    .getAllByRole('button', { name: / open, \d+%/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

async function renderNewAreaForm(name: string) {
  const context = await createTestContext();
  await renderAreas(context);
  await pressButton('New area');
  await enterText('Name', name);
  return context;
}

it('shows the open count, weighted progress and next task of an area', async () => {
  const context = await createTestContext();
  await addCompletedTasks(context, 1);
  await addTestTask(context, { title: 'Pay rent', weight: 3 });

  await renderAreas(context);

  expect(screen.getByRole('button', { name: 'Work, 1 open, 25%, Pay rent' })).toHaveTextContent(/Pay rent/);
});

it('shows the cards without a read once it has preloaded', async () => {
  const context = await createTestContext();
  await renderApp(context);
  await waitForPreloading();
  context.sqlConnection.pauseStatements();

  await pressTab('Areas');

  expect(listCardNames()).toContain('Work');
});

it('shows a tick that followed its preloading', async () => {
  const context = await createTestContext();
  await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11' });
  await renderApp(context);
  await waitForPreloading();
  await pressControl('checkbox', 'Pay rent');

  await pressTab('Areas');

  expect(screen.getByRole('button', { name: /^Work, 0 open, 100%/ })).toBeOnTheScreen();
});

it('reorders the areas', async () => {
  await renderAreas(await createTestContext());
  await pressButton('Manage areas');
  await pressButton('Reorder areas');

  await pressButton('Move Work down');
  await pressButton('Done');

  expect(listCardNames()).toEqual(['Fitness', 'Work', 'Personal']);
});

describe('the area form', () => {
  it('adds an area with the chosen name, colour and icon', async () => {
    const context = await renderNewAreaForm(' Garden ');
    await pressControl('radio', 'Teal');
    await pressControl('radio', 'Star');

    await pressButton('Add area');

    expect((await listAreas(context)).at(-1)).toMatchObject({ name: 'Garden', colour: 'teal', icon: 'star' });
  });

  it('recolours an area that keeps its name', async () => {
    const context = await createTestContext();
    await renderAreas(context);
    await runAccessibilityAction(/^Work, /, 'Area options');
    await pressButton(/^Edit area/);
    await pressControl('radio', 'Rose');

    await pressButton('Save');

    expect((await listAreas(context))[0]).toMatchObject({ name: 'Work', colour: 'rose' });
  });

  it.each([
    ['  ', 'Give the area a name.'],
    ['work', 'You already have an area with this name.'],
    ['x'.repeat(31), 'That is 1 character over the limit of 30.'],
  ])('keeps the invalid name "%s" and shows its error', async (name, expectedError) => {
    await renderNewAreaForm(name);

    await pressButton('Add area');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
  });

  it('keeps the name when the save fails', async () => {
    const context = await renderNewAreaForm('Garden');
    context.sqlConnection.failWrites();

    await pressButton('Add area');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
  });

  it('reports no duplicate name for a double tap', async () => {
    const context = await renderNewAreaForm('Garden');

    await pressTwice(context, screen.getByRole('button', { name: 'Add area' }));

    expect(await listAreas(context)).toHaveLength(4);
    expect(screen.queryByText(/already have an area/)).toBeNull();
  });

  it('asks before discarding a typed name', async () => {
    await renderNewAreaForm('Garden');

    await pressButton('Close');

    expect(screen.getByText('Discard this area?')).toBeOnTheScreen();
  });
});

describe('archiving', () => {
  it('removes the card', async () => {
    await renderAreas(await createTestContext());
    await runAccessibilityAction(/^Work, /, 'Area options');

    await pressButton(/^Archive area/);

    expect(listCardNames()).toEqual(['Fitness', 'Personal']);
  });

  it('refuses the last active area with a message', async () => {
    const context = await createTestContext();
    await archiveArea(context, FITNESS_AREA_ID);
    await archiveArea(context, PERSONAL_AREA_ID);
    await renderAreas(context);
    await runAccessibilityAction(/^Work, /, 'Area options');

    await pressButton(/^Archive area/);

    expect(screen.getByText(/^Keep at least one area/)).toBeOnTheScreen();
  });

  it('is reversed from the archived list', async () => {
    const context = await createTestContext();
    await archiveArea(context, FITNESS_AREA_ID);
    await renderAreas(context);
    await pressButton('Archived, 1');

    await pressButton('Unarchive Fitness');

    expect(listCardNames()).toEqual(['Work', 'Fitness', 'Personal']);
  });
});
