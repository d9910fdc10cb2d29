import { buildOutline } from '../../domain/outline/outline';
import { type ClosingOptions, createClosingChanges } from '../../domain/tasks/createClosingChanges';
import type { TaskChange } from '../../domain/tasks/TaskChange';
import { selectSubtrees, selectTaskPath } from '../../repositories/tasks/taskTreeRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';
import type { WriteScope } from '../write/WriteScope';

interface CloseOptions extends Omit<ClosingOptions, 'taskIds'> {
  includesOpenDescendants: boolean;
}

/** Completes a task and creates its next occurrence. Does nothing when it is done or deleted. */
export function markTaskDone(
  context: ServiceContext,
  taskId: string,
  { includesOpenDescendants = false } = {},
): Promise<void> {
  return closeTask(context, taskId, { status: 'done', includesOpenDescendants, createsOccurrences: true });
}

/** Cancels a task and its open descendants. A repeating task stops repeating. */
export function cancelTask(context: ServiceContext, taskId: string): Promise<void> {
  return closeTask(context, taskId, {
    status: 'cancelled',
    includesOpenDescendants: true,
    createsOccurrences: false,
  });
}

/** Cancels one occurrence of a repeating task and creates the next, without a reward. */
export function skipOccurrence(context: ServiceContext, taskId: string): Promise<void> {
  return closeTask(context, taskId, {
    status: 'cancelled',
    includesOpenDescendants: true,
    createsOccurrences: true,
  });
}

/** Returns the changes that close `taskIds`, for use inside a larger write. */
export async function planClosing(
  scope: WriteScope,
  taskIds: readonly string[],
  { status, includesOpenDescendants, createsOccurrences }: CloseOptions,
): Promise<TaskChange[]> {
  const tasks = await selectSubtrees(scope.executor, taskIds);
  const openIds = tasks.filter((task) => task.status === 'open').map((task) => task.id);
  const closingIds = new Set(includesOpenDescendants ? [...taskIds, ...openIds] : taskIds);

  const changesByRoot: TaskChange[][] = [];
  for (const root of buildOutline(tasks)) {
    const { parentId } = root.task;
    const ancestors = parentId === null ? [] : await selectTaskPath(scope.executor, parentId);
    const hasRepeatingAncestor = ancestors.some((ancestor) => ancestor.repeatRule !== null);
    const options = {
      status,
      taskIds: closingIds,
      createsOccurrences: createsOccurrences && !hasRepeatingAncestor,
    };
    changesByRoot.push(createClosingChanges(root, options, scope));
  }
  return changesByRoot.flat();
}

async function closeTask(context: ServiceContext, taskId: string, options: CloseOptions): Promise<void> {
  await runWrite(context, async (scope) => ({ taskChanges: await planClosing(scope, [taskId], options) }));
}
