import { isAreaActive } from '../areas/areaChanges';
import { BOARDS, getBoard } from '../boards/boardCatalogue';
import { getCosmetic } from '../cosmetics/cosmeticCatalogue';
import { getBoardAvailability, getFinalStepCount } from '../rewards/boardProgress';
import { ValidationError } from '../ValidationError';
import { assertTaskLinks } from './assertTaskLinks';
import type { Backup } from './Backup';
import { assertEachRow, assertUniqueKeys } from './rowErrors';

/** Checks the rules that span rows, in time linear in their count. Each row must be valid on its own. */
export function assertConsistency(backup: Backup): void {
  assertPrimaryKeys(backup);
  assertAreas(backup);
  assertTaskLinks(backup);
  assertAwards(backup);
  assertBoards(backup);
  assertEquippedCosmetics(backup);
}

function assertPrimaryKeys(backup: Backup): void {
  const { areas, tasks, importRecords, awards, momentumDays, ownedCosmetics, progress } = backup;
  assertUniqueKeys('areas', areas, 'has the same “id” as another area', ({ id }) => id);
  assertUniqueKeys('tasks', tasks, 'has the same “id” as another task', ({ id }) => id);
  assertUniqueKeys('importRecords', importRecords, 'has the same “id” as another import', ({ id }) => id);
  assertUniqueKeys('awards', awards, 'appears twice', ({ taskId }) => taskId);
  assertUniqueKeys('momentumDays', momentumDays, 'appears twice', ({ date }) => date);
  assertUniqueKeys('ownedCosmetics', ownedCosmetics, 'appears twice', ({ cosmeticId }) => cosmeticId);
  assertUniqueKeys('boardPositions', progress.boardPositions, 'appears twice', ({ boardId }) => boardId);
}

function assertAreas({ areas }: Backup): void {
  if (!areas.some(isAreaActive)) throw new ValidationError('The export has no active area.');
  assertUniqueKeys('areas', areas, 'has the same name as another area', ({ name }) => name.toLowerCase());
}

/** An award may name no task, because it outlives a deleted one. */
function assertAwards({ awards, tasks, progress }: Backup): void {
  const unfinishedIds = new Set(tasks.filter(({ status }) => status !== 'done').map(({ id }) => id));
  assertEachRow(
    'awards',
    awards,
    'is for a task that is not done',
    ({ taskId }) => !unfinishedIds.has(taskId),
  );

  const awardedXp = awards.reduce((sum, { xp }) => sum + xp, 0);
  if (awardedXp !== progress.xp) {
    throw new ValidationError(
      `The adventure progress has ${progress.xp} XP, but its awards add up to ${awardedXp}.`,
    );
  }
}

function assertBoards({ progress }: Backup): void {
  const { boardPositions, activeBoardId } = progress;
  assertEachRow('boardPositions', boardPositions, 'is not in this version of Inktrail', ({ boardId }) =>
    BOARDS.some(({ id }) => id === boardId),
  );
  assertEachRow(
    'boardPositions',
    boardPositions,
    'has a position past its finish',
    ({ boardId, stepCount }) => stepCount <= getFinalStepCount(getBoard(boardId)),
  );

  // A premium board stays active after a lapse, so it is valid whoever restores it.
  const availability = getBoardAvailability(progress, getBoard(activeBoardId), {
    boards: BOARDS,
    isPro: true,
  });
  if (availability !== 'playable') {
    throw new ValidationError(
      `The adventure progress is on the board “${activeBoardId}”, which is ${availability}.`,
    );
  }
}

function assertEquippedCosmetics({ ownedCosmetics }: Backup): void {
  assertUniqueKeys('ownedCosmetics', ownedCosmetics, 'is worn together with another of its kind', (owned) =>
    owned.equipped ? getCosmetic(owned.cosmeticId).slot : null,
  );
}
