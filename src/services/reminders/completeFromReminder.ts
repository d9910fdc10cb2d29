import * as v from 'valibot';
import type { Task } from '../../domain/tasks/Task';
import type { ReminderResponse } from '../../platform/Notifications';
import { type StoredValue, writeStoredValue } from '../../repositories/storedValues';
import { selectTask } from '../../repositories/tasks/taskRepository';
import { readStoredValueOrDefault } from '../readStoredValueOrDefault';
import type { ServiceContext } from '../ServiceContext';
import { markTaskDone } from '../tasks/closeTasks';

/** The system repeats only recent responses. */
const MAX_STORED_RESPONSE_COUNT = 20;

const STORED_RESPONSE_IDS: StoredValue<string[]> = {
  key: 'appliedReminderResponseIds',
  schema: v.array(v.string()),
  defaultValue: [],
};

/**
 * Applies a reminder's Done action once, even when it is delivered again after an untick or a
 * restart. Resolves with the completed task, or null when there was nothing to complete.
 */
export function completeFromReminder(
  context: ServiceContext,
  { responseId, taskId }: ReminderResponse,
): Promise<Task | null> {
  return context.storageQueue.enqueue(async () => {
    const appliedIds = await readStoredValueOrDefault(context, STORED_RESPONSE_IDS);
    const task = await context.database.runQuery((executor) => selectTask(executor, taskId));
    if (appliedIds.includes(responseId) || task?.status !== 'open') return null;

    await markTaskDone(context, taskId);
    const recentIds = [responseId, ...appliedIds].slice(0, MAX_STORED_RESPONSE_COUNT);
    await writeStoredValue(context.keyValueStore, STORED_RESPONSE_IDS, recentIds).catch(context.logError);
    return task;
  });
}
