import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import { setSubscription } from '../../../tests/helpers/rewards';
import { addCompletedTasks } from '../../../tests/helpers/tasks';
import { activateBoard, leaveFrozenBoard } from './boardWrites';
import { getProgress } from './getProgress';

const FIRST_BOARD_STEP_COUNT = 33;
const FREE_BOARDS_STEP_COUNT = 168;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('activateBoard', () => {
  it('keeps a position for each board', async () => {
    await setSubscription(context, 'active');
    await addCompletedTasks(context, 6);
    await activateBoard(context, 'saffron-dunes');
    await addCompletedTasks(context, 3);

    await activateBoard(context, 'fern-meadow');

    expect(await getProgress(context)).toMatchObject({ activeBoardId: 'fern-meadow', nodeIndex: 2 });
  });

  it('refuses a premium board without Pro', async () => {
    await expect(activateBoard(context, 'saffron-dunes')).rejects.toThrow('This board needs Inktrail Pro.');
  });

  it('refuses a locked board', async () => {
    await expect(activateBoard(context, 'seaglass-coast')).rejects.toThrow('Finish the board before');
  });

  it('refuses a finished board', async () => {
    await addCompletedTasks(context, FIRST_BOARD_STEP_COUNT);

    await expect(activateBoard(context, 'fern-meadow')).rejects.toThrow('You’ve finished this board.');
  });
});

describe('a premium board after a lapse', () => {
  beforeEach(async () => {
    await setSubscription(context, 'active');
    await activateBoard(context, 'saffron-dunes');
    await addCompletedTasks(context, 3);
    await setSubscription(context, 'expired');
  });

  it('keeps its position while completions earn XP and coins', async () => {
    await addCompletedTasks(context, 3);

    expect(await getProgress(context)).toMatchObject({
      activeBoardId: 'saffron-dunes',
      nodeIndex: 1,
      xp: 60,
      coins: 6,
    });
  });

  it('advances again after a renewal', async () => {
    await setSubscription(context, 'active');

    await addCompletedTasks(context, 3);

    expect(await getProgress(context)).toMatchObject({ activeBoardId: 'saffron-dunes', nodeIndex: 2 });
  });

  it('can be left for the unfinished free board', async () => {
    await leaveFrozenBoard(context);

    expect(await getProgress(context)).toMatchObject({ activeBoardId: 'fern-meadow', cycleIndex: 0 });
  });
});

describe('leaveFrozenBoard with every free board finished', () => {
  beforeEach(async () => {
    await setSubscription(context, 'active');
    await addCompletedTasks(context, FREE_BOARDS_STEP_COUNT);
    await setSubscription(context, 'expired');
  });

  it('starts a new cycle', async () => {
    await leaveFrozenBoard(context);

    expect(await getProgress(context)).toMatchObject({
      activeBoardId: 'fern-meadow',
      nodeIndex: 0,
      cycleIndex: 1,
    });
  });

  it('does not skip a board when it is repeated', async () => {
    await Promise.all([leaveFrozenBoard(context), leaveFrozenBoard(context)]);

    expect((await getProgress(context)).activeBoardId).toBe('fern-meadow');
  });
});
