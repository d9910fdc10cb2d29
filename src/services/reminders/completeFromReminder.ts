import type { Task } from '../../domain/tasks/Task';
import type { ReminderResponse } from '../../platform/Notifications';
import { STORED_REMINDER_RESPONSE_IDS, writeStoredValue } from '../../repositories/storedValues';
import { selectTask } from '../../repositories/tasks/taskRepository';
import { readStoredValueOrDefault } from '../readStoredValueOrDefault';
import type { ServiceContext } from '../ServiceContext';
import { markTaskDone } from '../tasks/closeTasks';

/** The system repeats only recent responses. */
const MAX_STORED_RESPONSE_COUNT = 20;

/**
 * Applies a reminder's Done action once, even when it is delivered again after an untick or a
 * restart. Resolves with the completed task, or null when there was nothing to complete.
 */
export function completeFromReminder(
  context: ServiceContext,
  { responseId, taskId }: ReminderResponse,
): Promise<Task | null> {
  const { database, storageQueue, keyValueStore, logError } = context;
  return storageQueue.enqueue(async () => {
    const appliedIds = await readStoredValueOrDefault(context, STORED_REMINDER_RESPONSE_IDS);
    if (appliedIds.includes(responseId)) return null;

    const task = await database.runQuery((executor) => selectTask(executor, taskId));
    const isOpen = task?.status === 'open';
    if (isOpen) await markTaskDone(context, taskId);
    const recentIds = [responseId, ...appliedIds].slice(0, MAX_STORED_RESPONSE_COUNT);
    await writeStoredValue(keyValueStore, STORED_REMINDER_RESPONSE_IDS, recentIds).catch(logError);
    return isOpen ? task : null;
  });
}
