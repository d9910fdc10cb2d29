import { createDeleteChange, createUpdateChange } from '../../domain/RowChange';
import type { Task } from '../../domain/tasks/Task';
import type { TaskChange } from '../../domain/tasks/TaskChange';
import type { SqlExecutor } from '../../platform/Database';
import { selectPreviousOccurrences, selectTask } from '../../repositories/tasks/taskRepository';
import { selectSubtrees } from '../../repositories/tasks/taskTreeRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';
import { addParentChange } from './taskPlacement';

/** Deletes a task with its subtree and keeps their awards. Does nothing when it is already deleted. */
export async function deleteTask(context: ServiceContext, taskId: string): Promise<void> {
  await runWrite(context, async ({ executor }) => {
    const task = await selectTask(executor, taskId);
    if (!task) return {};
    const subtree = await selectSubtrees(executor, [taskId]);
    const changes = [
      ...subtree.map(createDeleteChange),
      ...(await planOccurrenceRelinking(executor, subtree)),
    ];
    return { taskChanges: await addParentChange(executor, task, changes) };
  });
}

/** Points each occurrence before a deleted one at the first remaining one after it, if any. */
async function planOccurrenceRelinking(executor: SqlExecutor, deletedTasks: Task[]): Promise<TaskChange[]> {
  const deletedTasksById = new Map(deletedTasks.map((task) => [task.id, task]));
  function findRemainingOccurrenceId({ nextOccurrenceId }: Task): string | null {
    const deletedOccurrence = nextOccurrenceId && deletedTasksById.get(nextOccurrenceId);
    return deletedOccurrence ? findRemainingOccurrenceId(deletedOccurrence) : nextOccurrenceId;
  }
  const previousOccurrences = await selectPreviousOccurrences(executor, [...deletedTasksById.keys()]);
  return previousOccurrences
    .filter((task) => !deletedTasksById.has(task.id))
    .map((task) => createUpdateChange(task, { nextOccurrenceId: findRemainingOccurrenceId(task) }));
}
