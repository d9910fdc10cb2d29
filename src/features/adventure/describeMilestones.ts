import { getBoard } from '../../domain/boards/boardCatalogue';
import { COINS_PER_CHECKPOINT, type Milestone, XP_PER_LEVEL } from '../../domain/rewards/Progress';

export interface Celebration {
  title: string;
  message: string;
  finishedBoardId: string | null;
  /** The checkpoint payouts. The finish of a board is a checkpoint too. */
  coins: number;
  /** A level that was reached along with the milestone in `title`. */
  additionalLevel: number | null;
}

/** Combines `milestones` under the most important one: a finished board, then a checkpoint, then a level. */
export function describeMilestones(milestones: readonly Milestone[]): Celebration | null {
  const finishes = milestones.filter((milestone) => milestone.type === 'boardFinished');
  const checkpoints = milestones.filter((milestone) => milestone.type === 'checkpoint');
  const level = milestones.filter((milestone) => milestone.type === 'level').at(-1)?.level ?? null;
  const coins = (finishes.length + checkpoints.length) * COINS_PER_CHECKPOINT;

  const finish = finishes.at(-1);
  if (finish) {
    const title = `${getBoard(finish.boardId).name} finished!`;
    const message = `Next up: ${getBoard(finish.nextBoardId).name}.`;
    return { title, message, finishedBoardId: finish.boardId, coins, additionalLevel: level };
  }
  const checkpoint = checkpoints.at(-1);
  if (checkpoint) {
    const title =
      checkpoints.length > 1 ? `${checkpoints.length} checkpoints reached!` : 'Checkpoint reached!';
    const message = `Onward through ${getBoard(checkpoint.boardId).name}.`;
    return { title, message, finishedBoardId: null, coins, additionalLevel: level };
  }
  if (level === null) return null;
  const message = `${(level * XP_PER_LEVEL).toLocaleString('en')} XP, one task at a time.`;
  return {
    title: `You reached level ${level}!`,
    message,
    finishedBoardId: null,
    coins,
    additionalLevel: null,
  };
}

export function formatAnnouncement({ title, message, coins, additionalLevel }: Celebration): string {
  const sentences = [title, message];
  if (coins > 0) sentences.push(`You earned ${coins} coins.`);
  if (additionalLevel !== null) sentences.push(`You reached level ${additionalLevel}.`);
  return sentences.join(' ');
}
