import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import {
  advanceTimers,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  waitForPreloading,
} from '../../../tests/helpers/renderApp';
import { setProgress } from '../../../tests/helpers/rewards';
import { addCompletedTasks, addTestTask } from '../../../tests/helpers/tasks';

const HOP_TIMEOUT_MS = 1000;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function layOutBoard() {
  await fireEvent(screen.getByTestId('board-map', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

async function openAdventure() {
  await renderApp(context);
  await pressTab('Adventure');
  await layOutBoard();
}

async function preloadAdventure() {
  await renderApp(context);
  await waitForPreloading();
  await layOutBoard();
  await advanceTimers(HOP_TIMEOUT_MS);
}

function getBoardButton() {
  return screen.getByRole('button', { name: /^Choose a board/ });
}

/** The caption is hidden while the avatar hops. */
function queryCaption() {
  return screen.queryByText(/to move on/);
}

it('shows the step and the lap', async () => {
  await addCompletedTasks(context, 4);
  await setProgress(context, { cycleIndex: 1 });

  await openAdventure();

  expect(screen.getByText('Step 1 of 11 · Lap 2')).toBeOnTheScreen();
});

it('explains a negative balance', async () => {
  await setProgress(context, { coins: -1 });

  await openAdventure();

  expect(screen.getByText('Unticking took back coins you’d spent.')).toBeOnTheScreen();
});

it('holds the hop over new nodes until the tab is focused', async () => {
  await addCompletedTasks(context, 2);
  await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11' });
  await openAdventure();
  await pressTab('Today');
  await pressControl('checkbox', 'Pay rent');
  await advanceTimers(HOP_TIMEOUT_MS);

  await pressTab('Adventure');
  expect(queryCaption()).toBeNull();
  await advanceTimers(HOP_TIMEOUT_MS);

  expect(queryCaption()).toHaveTextContent('3 tasks to move on');
});

it('holds the hop of a preloaded board until the tab is focused', async () => {
  await addCompletedTasks(context, 3);
  await preloadAdventure();

  await pressTab('Adventure');
  expect(queryCaption()).toBeNull();
  await advanceTimers(HOP_TIMEOUT_MS);

  expect(queryCaption()).toHaveTextContent('3 tasks to move on');
});

it('keeps the hop of a preloaded board after a tick that reaches no node', async () => {
  await addCompletedTasks(context, 3);
  await addTestTask(context, { title: 'Pay rent', dueDate: '2027-05-11' });
  await preloadAdventure();
  await pressControl('checkbox', 'Pay rent');

  await pressTab('Adventure');
  expect(queryCaption()).toBeNull();
  await advanceTimers(HOP_TIMEOUT_MS);

  expect(queryCaption()).toHaveTextContent('2 tasks to move on');
});

it('keeps the hop of a board that was only preloaded for the next launch', async () => {
  await addCompletedTasks(context, 3);
  await preloadAdventure();
  await screen.unmount();

  await openAdventure();

  expect(queryCaption()).toBeNull();
});

it('does not repeat a hop after a restart', async () => {
  await addCompletedTasks(context, 5);
  await openAdventure();
  await screen.unmount();

  await openAdventure();

  expect(queryCaption()).toHaveTextContent('1 task to move on');
});

describe('the board picker', () => {
  it('says what unlocks a locked board', async () => {
    await openAdventure();

    await pressButton(/^Choose a board/);

    expect(screen.getByText('Finish Fern Meadow to unlock')).toBeOnTheScreen();
  });

  it('activates a premium board after the purchase of Pro', async () => {
    await openAdventure();
    await pressButton(/^Choose a board/);

    await pressButton(/^Saffron Dunes.*Unlock with Pro$/);
    await pressButton('Subscribe');

    expect(getBoardButton()).toHaveTextContent(/Saffron Dunes/);
  });
});

describe('a frozen board', () => {
  beforeEach(async () => {
    await setProgress(context, { activeBoardId: 'saffron-dunes' });
    await openAdventure();
  });

  it('can be left for a free board', async () => {
    await pressButton('Play a free board');

    expect(getBoardButton()).toHaveTextContent(/Fern Meadow/);
  });

  it('resumes after a renewal', async () => {
    await pressButton('Renew Pro');
    await pressButton('Subscribe');

    expect(queryCaption()).toHaveTextContent('3 tasks to move on');
  });

  it('stays active with an error when leaving cannot be saved', async () => {
    context.sqlConnection.failWrites();

    await pressButton('Play a free board');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(getBoardButton()).toHaveTextContent(/Saffron Dunes/);
  });
});
