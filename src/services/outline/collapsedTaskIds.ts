import { STORED_COLLAPSED_TASK_IDS, writeStoredValue } from '../../repositories/storedValues';
import { readStoredValueOrDefault } from '../readStoredValueOrDefault';
import type { ServiceContext } from '../ServiceContext';

/** Bounds the stored list, from which the ids of deleted tasks are never removed. */
const MAX_STORED_ID_COUNT = 1000;

export function getCollapsedTaskIds(context: ServiceContext): Promise<string[]> {
  return readStoredValueOrDefault(context, STORED_COLLAPSED_TASK_IDS);
}

/** `taskIds` must end with the most recently collapsed task. */
export function saveCollapsedTaskIds(
  { keyValueStore }: ServiceContext,
  taskIds: readonly string[],
): Promise<void> {
  return writeStoredValue(keyValueStore, STORED_COLLAPSED_TASK_IDS, taskIds.slice(-MAX_STORED_ID_COUNT));
}
