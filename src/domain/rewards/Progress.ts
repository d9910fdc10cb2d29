export const XP_PER_WEIGHT = 10;
export const XP_PER_LEVEL = 100;
export const COINS_PER_COMPLETION = 1;
export const COINS_PER_CHECKPOINT = 25;
export const STEPS_PER_NODE = 3;

export interface BoardPosition {
  boardId: string;
  /** Steps in the current cycle. It never decreases within one, so no checkpoint pays twice. */
  stepCount: number;
  finishCount: number;
}

export interface Progress {
  xp: number;
  /** Negative when the user unticks a task whose coin was already spent. */
  coins: number;
  activeBoardId: string;
  /** Steps of unticked completions. Later completions reduce it before they advance a board. */
  reversedStepCount: number;
  /** The number of times that the finished boards were reset. */
  cycleIndex: number;
  /** A board without an entry is at its start. */
  boardPositions: BoardPosition[];
}

/** What one completion earned. It outlives a deleted task and is what unticking reverses. */
export interface Award {
  taskId: string;
  xp: number;
  coins: number;
  hasStep: boolean;
}

export type Milestone =
  | { type: 'level'; level: number }
  | { type: 'checkpoint'; boardId: string }
  | { type: 'boardFinished'; boardId: string; nextBoardId: string };

export function getLevel(xp: number): number {
  return Math.floor(xp / XP_PER_LEVEL);
}
