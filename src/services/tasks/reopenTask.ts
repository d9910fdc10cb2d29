import { createDeleteChange } from '../../domain/RowChange';
import { OPEN_STATUS_FIELDS, type Task } from '../../domain/tasks/Task';
import { createTaskUpdate } from '../../domain/tasks/TaskChange';
import type { SqlExecutor } from '../../platform/Database';
import { selectSubtrees } from '../../repositories/tasks/taskTreeRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';
import { requireTask } from './requireTask';

/**
 * Unticks a done task, or reopens a cancelled one with the descendants that were cancelled with it.
 * Removes its next occurrence when nothing in that occurrence was changed.
 */
export async function reopenTask(context: ServiceContext, taskId: string): Promise<void> {
  await runWrite(context, async ({ executor, now }) => {
    const task = await requireTask(executor, taskId);
    if (task.status === 'open') return {};

    const removedTasks = await findUnchangedOccurrence(executor, task);
    const nextOccurrenceId = removedTasks.length > 0 ? null : task.nextOccurrenceId;
    const descendants = await findDescendantsCancelledWith(executor, task);
    return {
      taskChanges: [
        createTaskUpdate(task, { ...OPEN_STATUS_FIELDS, nextOccurrenceId }, now),
        ...descendants.map((descendant) => createTaskUpdate(descendant, OPEN_STATUS_FIELDS, now)),
        ...removedTasks.map(createDeleteChange),
      ],
    };
  });
}

async function findUnchangedOccurrence(executor: SqlExecutor, task: Task): Promise<Task[]> {
  if (task.nextOccurrenceId === null) return [];
  const copies = await selectSubtrees(executor, [task.nextOccurrenceId]);
  return copies.every((copy) => copy.isUnchangedCopy) ? copies : [];
}

async function findDescendantsCancelledWith(executor: SqlExecutor, task: Task): Promise<Task[]> {
  if (task.cancelledAt === null) return [];
  const subtree = await selectSubtrees(executor, [task.id]);
  return subtree.filter(({ id, cancelledAt }) => id !== task.id && cancelledAt === task.cancelledAt);
}
