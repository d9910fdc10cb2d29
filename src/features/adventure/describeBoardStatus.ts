import type { Board } from '../../domain/boards/Board';
import { BOARDS } from '../../domain/boards/boardCatalogue';
import {
  findPrerequisiteBoard,
  getAvatarPosition,
  getBoardAvailability,
} from '../../domain/rewards/boardProgress';
import type { Progress } from '../../domain/rewards/Progress';
import type { IconName } from '../../ui/primitives/Icon';
import type { Tone } from '../../ui/theme/Theme';
import { formatStep } from './formatStep';

export interface BoardStatus {
  text: string;
  icon: IconName;
  tone: Tone;
  isSelectable: boolean;
}

export function describeBoardStatus(board: Board, progress: Progress, isPro: boolean): BoardStatus {
  const { nodeIndex } = getAvatarPosition(progress, board.id);
  const step = formatStep(board, nodeIndex);

  switch (getBoardAvailability(progress, board, { boards: BOARDS, isPro })) {
    case 'playable':
      return board.id === progress.activeBoardId
        ? { text: `Current · ${step}`, icon: 'map-pin', tone: 'accent', isSelectable: true }
        : { text: step, icon: 'flag', tone: 'primary', isSelectable: true };
    case 'finished':
      return { text: 'Finished · Back next lap', icon: 'check-circle', tone: 'accent', isSelectable: false };
    case 'locked': {
      const prerequisiteName = findPrerequisiteBoard(board, BOARDS)?.name ?? 'the previous board';
      return {
        text: `Finish ${prerequisiteName} to unlock`,
        icon: 'lock',
        tone: 'secondary',
        isSelectable: false,
      };
    }
    case 'premium': {
      const text = nodeIndex > 0 ? `Paused at step ${nodeIndex} · Needs Pro` : 'Unlock with Pro';
      return { text, icon: 'lock', tone: 'warning', isSelectable: true };
    }
  }
}
