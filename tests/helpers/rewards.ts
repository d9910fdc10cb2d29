import type { Board } from '../../src/domain/boards/Board';
import { getBoardPosition, getFinalStepCount } from '../../src/domain/rewards/boardProgress';
import { type Progress, STEPS_PER_NODE } from '../../src/domain/rewards/Progress';
import { saveProgress, selectProgress } from '../../src/repositories/progressRepository';
import { refreshEntitlement } from '../../src/services/subscription/entitlement';
import type { TestContext } from './createTestContext';

/** Overwrites `fields` of the stored progress. */
export function setProgress({ database }: TestContext, fields: Partial<Progress>) {
  return database.runTransaction(async (executor) =>
    saveProgress(executor, { ...(await selectProgress(executor)), ...fields }),
  );
}

/** Changes the store account and lets the services of `context` read it. */
export function setSubscription(context: TestContext, billing: 'active' | 'expired') {
  context.storeAccount.setState({ billing });
  return refreshEntitlement(context);
}

export function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

/** Derives the number of checkpoints passed in all cycles from the board positions alone. */
export function countPassedCheckpoints(progress: Progress, boards: readonly Board[]) {
  return sumValues(
    boards.map((board) => {
      const { stepCount, finishCount } = getBoardPosition(progress, board.id);
      const unfinishedStepCount = stepCount % getFinalStepCount(board);
      const passedIndexes = board.checkpoints.filter(
        (index) => index * STEPS_PER_NODE <= unfinishedStepCount,
      );
      return finishCount * board.checkpoints.length + passedIndexes.length;
    }),
  );
}
