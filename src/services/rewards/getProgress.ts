import { getAvatarPosition } from '../../domain/rewards/boardProgress';
import { getLevel, type Progress } from '../../domain/rewards/Progress';
import { selectProgress } from '../../repositories/progressRepository';
import type { ServiceContext } from '../ServiceContext';

export interface ProgressSummary extends Progress {
  level: number;
  /** The avatar's node on the active board. */
  nodeIndex: number;
  /** Completions until the avatar reaches the next node. */
  remainingTaskCount: number;
}

export async function getProgress({ database }: ServiceContext): Promise<ProgressSummary> {
  const progress = await database.runQuery(selectProgress);
  return {
    ...progress,
    ...getAvatarPosition(progress, progress.activeBoardId),
    level: getLevel(progress.xp),
  };
}
