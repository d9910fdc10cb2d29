import { BOARDS } from '../domain/boards/boardCatalogue';
import { createInitialProgress } from '../domain/rewards/boardProgress';
import type { BoardPosition, Progress } from '../domain/rewards/Progress';
import type { SqlExecutor } from '../platform/Database';
import { type Table, upsertRows } from './sql';

const PROGRESS_TABLE: Table<Progress> = {
  name: 'progress',
  keyColumn: 'id',
  toColumns: ({ xp, coins, activeBoardId, reversedStepCount, cycleIndex }) => ({
    id: 1,
    xp,
    coins,
    activeBoardId,
    reversedStepCount,
    cycleIndex,
  }),
};

const BOARD_POSITION_TABLE: Table<BoardPosition> = {
  name: 'boardPositions',
  keyColumn: 'boardId',
  toColumns: ({ boardId, stepCount, finishCount }) => ({ boardId, stepCount, finishCount }),
};

export async function selectProgress(executor: SqlExecutor): Promise<Progress> {
  const [row] = await executor.selectRows<Omit<Progress, 'boardPositions'>>(
    'SELECT xp, coins, activeBoardId, reversedStepCount, cycleIndex FROM progress',
  );
  if (!row) return createInitialProgress(BOARDS);
  const boardPositions = await executor.selectRows<BoardPosition>(
    'SELECT * FROM boardPositions ORDER BY boardId',
  );
  return { ...row, boardPositions };
}

export async function saveProgress(executor: SqlExecutor, progress: Progress): Promise<void> {
  await upsertRows(executor, PROGRESS_TABLE, [progress]);
  await upsertRows(executor, BOARD_POSITION_TABLE, progress.boardPositions);
}
