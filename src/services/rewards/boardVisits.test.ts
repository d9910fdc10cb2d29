import {
  createTestContext,
  launchTestContext,
  type TestContext,
} from '../../../tests/helpers/createTestContext';
import { setProgress } from '../../../tests/helpers/rewards';
import { addCompletedTasks } from '../../../tests/helpers/tasks';
import { getAdventureProgress, recordBoardVisit } from './boardVisits';
import { getProgress } from './getProgress';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await addCompletedTasks(context, 3);
});

async function visitBoard() {
  await recordBoardVisit(context, await getProgress(context));
}

it('reports the start as visited before the first visit', async () => {
  expect(await getAdventureProgress(context)).toMatchObject({ visitedNodeIndex: 0, nodeIndex: 1 });
});

it('remembers the visited node across a restart', async () => {
  await visitBoard();
  await addCompletedTasks(context, 6);

  const restartedContext = await launchTestContext(context);

  expect(await getAdventureProgress(restartedContext)).toMatchObject({ visitedNodeIndex: 1, nodeIndex: 3 });
});

it('remembers the visited node while another board is visited', async () => {
  await visitBoard();
  await setProgress(context, { activeBoardId: 'saffron-dunes' });
  await visitBoard();

  await setProgress(context, { activeBoardId: 'fern-meadow' });

  expect((await getAdventureProgress(context)).visitedNodeIndex).toBe(1);
});

it('ignores a visit from before the board restarted', async () => {
  await visitBoard();

  await setProgress(context, { boardPositions: [{ boardId: 'fern-meadow', stepCount: 9, finishCount: 1 }] });

  expect((await getAdventureProgress(context)).visitedNodeIndex).toBe(0);
});

it('ignores corrupt stored visits', async () => {
  context.keyValueStore.items.set('boardVisits', '{');

  expect((await getAdventureProgress(context)).visitedNodeIndex).toBe(0);
});

it('logs a visit that cannot be stored', async () => {
  const error = new Error('disk full');
  jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(error);

  await visitBoard();

  expect(context.loggedErrors).toEqual([error]);
});
