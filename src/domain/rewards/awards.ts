import type { Task } from '../tasks/Task';
import {
  activateNextBoard,
  type BoardAccess,
  getActiveBoard,
  getBoardPosition,
  getFinalStepCount,
  isActiveBoardFrozen,
} from './boardProgress';
import {
  type Award,
  COINS_PER_CHECKPOINT,
  COINS_PER_COMPLETION,
  getLevel,
  type Milestone,
  type Progress,
  STEPS_PER_NODE,
  XP_PER_WEIGHT,
} from './Progress';

interface ProgressUpdate {
  progress: Progress;
  milestones: Milestone[];
}

/** Returns the award for completing `task`, with the resulting progress and the milestones reached. */
export function grantAward(
  progress: Progress,
  task: Pick<Task, 'id' | 'weight'>,
  access: BoardAccess,
): ProgressUpdate & { award: Award } {
  const award: Award = {
    taskId: task.id,
    xp: XP_PER_WEIGHT * task.weight,
    coins: COINS_PER_COMPLETION,
    hasStep: !isActiveBoardFrozen(progress, access),
  };
  const paidProgress = { ...progress, xp: progress.xp + award.xp, coins: progress.coins + award.coins };
  const update = award.hasStep ? addStep(paidProgress, access) : { progress: paidProgress, milestones: [] };
  const level = getLevel(paidProgress.xp);
  const levelMilestones: Milestone[] = level > getLevel(progress.xp) ? [{ type: 'level', level }] : [];
  return { award, progress: update.progress, milestones: [...update.milestones, ...levelMilestones] };
}

/** Leaves the boards and their checkpoint payouts unchanged; see `Progress.reversedStepCount`. */
export function reverseAward(progress: Progress, award: Award): Progress {
  return {
    ...progress,
    xp: progress.xp - award.xp,
    coins: progress.coins - award.coins,
    reversedStepCount: progress.reversedStepCount + (award.hasStep ? 1 : 0),
  };
}

function addStep(progress: Progress, access: BoardAccess): ProgressUpdate {
  if (progress.reversedStepCount > 0) {
    return { progress: { ...progress, reversedStepCount: progress.reversedStepCount - 1 }, milestones: [] };
  }
  const board = getActiveBoard(progress, access.boards);
  const position = getBoardPosition(progress, board.id);
  const stepCount = position.stepCount + 1;
  const isCheckpoint = board.checkpoints.includes(stepCount / STEPS_PER_NODE);
  const isFinished = stepCount >= getFinalStepCount(board);
  const advancedProgress: Progress = {
    ...progress,
    coins: progress.coins + (isCheckpoint ? COINS_PER_CHECKPOINT : 0),
    boardPositions: [
      ...progress.boardPositions.filter(({ boardId }) => boardId !== board.id),
      { boardId: board.id, stepCount, finishCount: position.finishCount + (isFinished ? 1 : 0) },
    ],
  };

  if (isFinished) {
    const nextProgress = activateNextBoard(advancedProgress, access);
    const nextBoardId = nextProgress.activeBoardId;
    return {
      progress: nextProgress,
      milestones: [{ type: 'boardFinished', boardId: board.id, nextBoardId }],
    };
  }
  const milestones: Milestone[] = isCheckpoint ? [{ type: 'checkpoint', boardId: board.id }] : [];
  return { progress: advancedProgress, milestones };
}
