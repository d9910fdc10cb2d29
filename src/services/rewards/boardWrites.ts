import { BOARDS, getBoard } from '../../domain/boards/boardCatalogue';
import {
  activateNextBoard,
  getBoardAvailability,
  isActiveBoardFrozen,
} from '../../domain/rewards/boardProgress';
import { ValidationError } from '../../domain/ValidationError';
import { saveProgress, selectProgress } from '../../repositories/progressRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';

const UNAVAILABLE_MESSAGES = {
  finished: 'You’ve finished this board. It opens again on your next lap.',
  locked: 'Finish the board before this one to unlock it.',
  premium: 'This board needs Inktrail Pro.',
};

/** Makes a playable board the active one. Every board keeps its position. */
export async function activateBoard(context: ServiceContext, boardId: string): Promise<void> {
  await runWrite(context, async ({ executor, isPro }) => {
    const progress = await selectProgress(executor);
    if (progress.activeBoardId === boardId) return {};
    const availability = getBoardAvailability(progress, getBoard(boardId), { boards: BOARDS, isPro });
    if (availability !== 'playable') throw new ValidationError(UNAVAILABLE_MESSAGES[availability]);

    await saveProgress(executor, { ...progress, activeBoardId: boardId });
    return { isIrreversible: true };
  });
}

/** Activates a free board, in a new cycle when all are finished. Does nothing unless the board is frozen. */
export async function leaveFrozenBoard(context: ServiceContext): Promise<void> {
  await runWrite(context, async ({ executor, isPro }) => {
    const progress = await selectProgress(executor);
    const access = { boards: BOARDS, isPro };
    if (!isActiveBoardFrozen(progress, access)) return {};

    await saveProgress(executor, activateNextBoard(progress, access));
    return { isIrreversible: true };
  });
}
