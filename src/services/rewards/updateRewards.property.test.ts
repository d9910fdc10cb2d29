import * as fc from 'fast-check';
import { createTestContext, type TestContext } from '../../../tests/helpers/createTestContext';
import { countPassedCheckpoints, setSubscription, sumValues } from '../../../tests/helpers/rewards';
import { addCompletedTasks, addTaskChain, listStoredTasks } from '../../../tests/helpers/tasks';
import { BOARDS } from '../../domain/boards/boardCatalogue';
import { COSMETICS, getCosmetic } from '../../domain/cosmetics/cosmeticCatalogue';
import { type Award, COINS_PER_CHECKPOINT } from '../../domain/rewards/Progress';
import { ValidationError } from '../../domain/ValidationError';
import { buyCosmetic } from '../cosmetics/cosmeticWrites';
import { getWardrobe } from '../cosmetics/getWardrobe';
import { cancelTask, markTaskDone } from '../tasks/closeTasks';
import { deleteTask } from '../tasks/deleteTask';
import { editTask } from '../tasks/editTask';
import { reopenTask } from '../tasks/reopenTask';
import { undoLastWrite } from '../write/undoLastWrite';
import { activateBoard, leaveFrozenBoard } from './boardWrites';
import { getProgress } from './getProgress';

const PARAMETERS = { seed: 20270511, numRuns: 15 };

interface Operands {
  taskId: string;
  weight: number;
  boardId: string;
  cosmeticId: string;
}

const OPERATIONS = {
  tick: (context, { taskId }) => markTaskDone(context, taskId),
  cascade: (context, { taskId }) => markTaskDone(context, taskId, { includesOpenDescendants: true }),
  untick: (context, { taskId }) => reopenTask(context, taskId),
  cancel: (context, { taskId }) => cancelTask(context, taskId),
  editWeight: (context, { taskId, weight }) => editTask(context, taskId, { weight }),
  delete: (context, { taskId }) => deleteTask(context, taskId),
  undo: (context) => undoLastWrite(context),
  buy: (context, { cosmeticId }) => buyCosmetic(context, cosmeticId),
  switchBoard: (context, { boardId }) => activateBoard(context, boardId),
  leaveFrozenBoard: (context) => leaveFrozenBoard(context),
  subscribe: (context) => setSubscription(context, 'active'),
  lapse: (context) => setSubscription(context, 'expired'),
} satisfies Record<string, (context: TestContext, operands: Operands) => Promise<void>>;

type OperationName = keyof typeof OPERATIONS;
type Operation = Omit<Operands, 'taskId'> & { name: OperationName; taskIndex: number };

/** The first board ends at 33 completions. */
const completionCountArbitrary = fc.integer({ min: 0, max: 32 });
const operationsArbitrary = fc.array(
  fc.record<Operation>({
    name: fc.constantFrom(...(Object.keys(OPERATIONS) as OperationName[])),
    taskIndex: fc.nat(15),
    weight: fc.integer({ min: 1, max: 10 }),
    boardId: fc.constantFrom(...BOARDS.map(({ id }) => id)),
    cosmeticId: fc.constantFrom(...COSMETICS.map(({ id }) => id)),
  }),
  { maxLength: 80, size: 'max' },
);

async function createContextWithTasks(completionCount: number) {
  const context = await createTestContext();
  for (let index = 0; index < 4; index += 1) await addTaskChain(context, ['Parent', 'Child', 'Grandchild']);
  await addCompletedTasks(context, completionCount);
  return context;
}

/** A refusal, such as of an unaffordable purchase, is a valid outcome. */
async function runOperation(context: TestContext, { name, taskIndex, ...operands }: Operation) {
  const task = (await listStoredTasks(context))[taskIndex];
  if (!task) return;
  try {
    await OPERATIONS[name](context, { ...operands, taskId: task.id });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
  }
}

async function getExpectedTotals(context: TestContext) {
  const awards = await context.database.runQuery((executor) =>
    executor.selectRows<Pick<Award, 'xp' | 'coins'>>('SELECT xp, coins FROM awards'),
  );
  const payouts = COINS_PER_CHECKPOINT * countPassedCheckpoints(await getProgress(context), BOARDS);
  const { ownedCosmetics } = await getWardrobe(context);
  const purchases = sumValues(ownedCosmetics.map(({ cosmeticId }) => getCosmetic(cosmeticId).coinPrice));
  return {
    xp: sumValues(awards.map(({ xp }) => xp)),
    coins: sumValues(awards.map(({ coins }) => coins)) + payouts - purchases,
  };
}

it('keeps XP and coins equal to stored awards plus checkpoint payouts minus purchases', async () => {
  const property = fc.asyncProperty(
    completionCountArbitrary,
    operationsArbitrary,
    async (completionCount, operations) => {
      const context = await createContextWithTasks(completionCount);

      for (const operation of operations) {
        await runOperation(context, operation);

        expect(await getProgress(context)).toMatchObject(await getExpectedTotals(context));
      }
    },
  );

  await fc.assert(property, PARAMETERS);
});

it('gains nothing from unticking tasks, switching board and ticking them again', async () => {
  const property = fc.asyncProperty(
    completionCountArbitrary,
    operationsArbitrary,
    fc.constantFrom(...BOARDS.filter(({ isPremium }) => isPremium)),
    async (completionCount, operations, board) => {
      const context = await createContextWithTasks(completionCount);
      for (const operation of operations) await runOperation(context, operation);
      await setSubscription(context, 'active');
      const tasks = await addCompletedTasks(context, 15);
      const { xp, coins, boardPositions } = await getProgress(context);

      for (const task of tasks) await reopenTask(context, task.id);
      await activateBoard(context, board.id);
      for (const task of tasks) await markTaskDone(context, task.id);

      expect(await getProgress(context)).toMatchObject({ xp, coins, boardPositions });
    },
  );

  await fc.assert(property, PARAMETERS);
});
