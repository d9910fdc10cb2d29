import { getAvatarPosition, getBoardPosition } from './boardProgress';
import type { Progress } from './Progress';

/** Where the user last saw the avatar on one board. */
interface BoardVisit {
  nodeIndex: number;
  /** The board's `finishCount` at that time. A different count means that the board has restarted. */
  finishCount: number;
}

export type VisitsByBoardId = Record<string, BoardVisit>;

export function createVisit(progress: Progress): BoardVisit {
  return {
    nodeIndex: getAvatarPosition(progress, progress.activeBoardId).nodeIndex,
    finishCount: getBoardPosition(progress, progress.activeBoardId).finishCount,
  };
}

/** Returns the last node seen on the active board, or 0 when the board was not seen since it started. */
export function getVisitedNodeIndex(progress: Progress, visits: VisitsByBoardId): number {
  const visit = visits[progress.activeBoardId];
  const { finishCount } = getBoardPosition(progress, progress.activeBoardId);
  return visit?.finishCount === finishCount ? visit.nodeIndex : 0;
}
