import { applyTaskEdits } from '../../domain/tasks/applyTaskEdits';
import type { TaskFields } from '../../domain/tasks/Task';
import { createTaskUpdate } from '../../domain/tasks/TaskChange';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';
import { requireTask } from './requireTask';

/** Saves `edits`. Edits that equal the stored values change nothing. */
export async function editTask(
  context: ServiceContext,
  taskId: string,
  edits: Partial<TaskFields>,
): Promise<void> {
  await runWrite(context, async (scope) => {
    const task = await requireTask(scope.executor, taskId);
    const editedTask = applyTaskEdits(task, edits, scope);
    const isChanged = JSON.stringify(editedTask) !== JSON.stringify(task);
    return { taskChanges: isChanged ? [createTaskUpdate(task, editedTask, scope.now)] : [] };
  });
}
