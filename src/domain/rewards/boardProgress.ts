import type { Board } from '../boards/Board';
import { type BoardPosition, type Progress, STEPS_PER_NODE } from './Progress';

export interface BoardAccess {
  /** In play order. The first one is free. */
  boards: readonly Board[];
  isPro: boolean;
}

/** `locked` waits for the previous free board; `premium` waits for Pro. */
type BoardAvailability = 'playable' | 'finished' | 'locked' | 'premium';

export function getBoardPosition(progress: Progress, boardId: string): BoardPosition {
  const position = progress.boardPositions.find((candidate) => candidate.boardId === boardId);
  return position ?? { boardId, stepCount: 0, finishCount: 0 };
}

export function getFinalStepCount(board: Board): number {
  return (board.nodeCount - 1) * STEPS_PER_NODE;
}

export function getActiveBoard(progress: Progress, boards: readonly Board[]): Board {
  const board = boards.find((candidate) => candidate.id === progress.activeBoardId);
  if (!board) throw new RangeError(`activeBoardId "${progress.activeBoardId}" names no board`);
  return board;
}

/** Returns the node at which the avatar is drawn on `boardId`, and the completions until it moves on. */
export function getAvatarPosition(
  progress: Progress,
  boardId: string,
): { nodeIndex: number; remainingTaskCount: number } {
  const netStepCount = getBoardPosition(progress, boardId).stepCount - progress.reversedStepCount;
  const nodeIndex = Math.floor(Math.max(0, netStepCount) / STEPS_PER_NODE);
  return { nodeIndex, remainingTaskCount: (nodeIndex + 1) * STEPS_PER_NODE - netStepCount };
}

export function getBoardAvailability(
  progress: Progress,
  board: Board,
  { boards, isPro }: BoardAccess,
): BoardAvailability {
  if (isBoardFinished(progress, board)) return 'finished';
  if (board.isPremium) return isPro ? 'playable' : 'premium';
  const prerequisite = findPrerequisiteBoard(board, boards);
  const isUnlocked = !prerequisite || getBoardPosition(progress, prerequisite.id).finishCount > 0;
  return isUnlocked ? 'playable' : 'locked';
}

/** Returns the free board whose finish unlocks `board`. The first board and premium boards have none. */
export function findPrerequisiteBoard(board: Board, boards: readonly Board[]): Board | undefined {
  const freeBoards = boards.filter(({ isPremium }) => !isPremium);
  const index = freeBoards.findIndex(({ id }) => id === board.id);
  return index > 0 ? freeBoards[index - 1] : undefined;
}

/** A premium board that stays active after a lapse earns no steps. */
export function isActiveBoardFrozen(progress: Progress, { boards, isPro }: BoardAccess): boolean {
  return getActiveBoard(progress, boards).isPremium && !isPro;
}

/** Activates the next playable board. When there is none, resets the finished boards for a new cycle. */
export function activateNextBoard(progress: Progress, access: BoardAccess): Progress {
  const { boards } = access;
  const nextIndex = boards.indexOf(getActiveBoard(progress, boards)) + 1;
  const nextBoard = [...boards.slice(nextIndex), ...boards].find(
    (board) => getBoardAvailability(progress, board, access) === 'playable',
  );
  return nextBoard ? { ...progress, activeBoardId: nextBoard.id } : startNextCycle(progress, boards);
}

export function createInitialProgress(boards: readonly Board[]): Progress {
  const activeBoardId = getFirstBoardId(boards);
  return { xp: 0, coins: 0, activeBoardId, reversedStepCount: 0, cycleIndex: 0, boardPositions: [] };
}

function startNextCycle(progress: Progress, boards: readonly Board[]): Progress {
  const finishedIds = boards.filter((board) => isBoardFinished(progress, board)).map((board) => board.id);
  return {
    ...progress,
    activeBoardId: getFirstBoardId(boards),
    cycleIndex: progress.cycleIndex + 1,
    boardPositions: progress.boardPositions.map((position) =>
      finishedIds.includes(position.boardId) ? { ...position, stepCount: 0 } : position,
    ),
  };
}

function isBoardFinished(progress: Progress, board: Board): boolean {
  return getBoardPosition(progress, board.id).stepCount >= getFinalStepCount(board);
}

function getFirstBoardId([firstBoard]: readonly Board[]): string {
  if (!firstBoard) throw new RangeError('boards must not be empty');
  return firstBoard.id;
}
