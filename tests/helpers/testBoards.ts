import type { Board } from '../../src/domain/boards/Board';
import { BOARDS } from '../../src/domain/boards/boardCatalogue';
import { grantAward } from '../../src/domain/rewards/awards';
import { type BoardAccess, createInitialProgress } from '../../src/domain/rewards/boardProgress';
import type { Progress } from '../../src/domain/rewards/Progress';

/** A test board has a checkpoint after 3 completions and its finish after 6. */
function buildBoard(id: string, isPremium: boolean): Board {
  return { ...BOARDS[0], id, isPremium, nodeCount: 3, checkpoints: [1, 2] };
}

export const FIRST_BOARD = buildBoard('first', false);
export const SECOND_BOARD = buildBoard('second', false);
export const PREMIUM_BOARD = buildBoard('premium', true);
export const TEST_BOARDS = [FIRST_BOARD, SECOND_BOARD, PREMIUM_BOARD];

export const FREE_ACCESS: BoardAccess = { boards: TEST_BOARDS, isPro: false };
export const PRO_ACCESS: BoardAccess = { boards: TEST_BOARDS, isPro: true };

export const INITIAL_PROGRESS = createInitialProgress(TEST_BOARDS);

/** Returns `progress` after `taskCount` completions of weight 1. */
export function applyCompletions(progress: Progress, taskCount: number, access = FREE_ACCESS) {
  let result = progress;
  for (let index = 0; index < taskCount; index += 1) {
    result = grantAward(result, { id: `task-${index}`, weight: 1 }, access).progress;
  }
  return result;
}
