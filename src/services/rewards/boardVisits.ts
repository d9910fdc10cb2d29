import { createVisit, getVisitedNodeIndex } from '../../domain/rewards/BoardVisit';
import type { Progress } from '../../domain/rewards/Progress';
import { STORED_BOARD_VISITS, writeStoredValue } from '../../repositories/storedValues';
import { readStoredValueOrDefault } from '../readStoredValueOrDefault';
import type { ServiceContext } from '../ServiceContext';
import { getProgress, type ProgressSummary } from './getProgress';

export interface AdventureProgress extends ProgressSummary {
  /** The node of the active board at which the user last saw the avatar. */
  visitedNodeIndex: number;
}

export async function getAdventureProgress(context: ServiceContext): Promise<AdventureProgress> {
  const [progress, visits] = await Promise.all([
    getProgress(context),
    context.storageQueue.enqueue(() => readStoredValueOrDefault(context, STORED_BOARD_VISITS)),
  ]);
  return { ...progress, visitedNodeIndex: getVisitedNodeIndex(progress, visits) };
}

/** Stores that the user has seen `progress`. Never rejects: a lost visit only repeats an animation. */
export async function recordBoardVisit(context: ServiceContext, progress: Progress): Promise<void> {
  const { storageQueue, keyValueStore, logError } = context;
  await storageQueue
    .enqueue(async () => {
      const visits = await readStoredValueOrDefault(context, STORED_BOARD_VISITS);
      const updatedVisits = { ...visits, [progress.activeBoardId]: createVisit(progress) };
      await writeStoredValue(keyValueStore, STORED_BOARD_VISITS, updatedVisits);
    })
    .catch(logError);
}
