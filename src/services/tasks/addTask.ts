import { createInsertChange } from '../../domain/RowChange';
import { createTask, type NewTaskFields } from '../../domain/tasks/createTask';
import type { Task } from '../../domain/tasks/Task';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';
import { getNextSortIndex, resolveSiblingGroup } from './taskPlacement';

export interface TaskInput extends NewTaskFields {
  /** Ignored when `parentId` is set, because a subtree is in one area. */
  areaId: string;
  parentId?: string | null;
}

/** Adds an open task after its siblings. */
export async function addTask(context: ServiceContext, input: TaskInput): Promise<Task> {
  const { areaId, parentId = null, ...fields } = input;
  const { task } = await runWrite(context, async (scope) => {
    const id = scope.createUuid();
    const group = await resolveSiblingGroup(
      scope.executor,
      { areaId, parentId },
      { rootId: id, levelCount: 1 },
    );
    const sortIndex = await getNextSortIndex(scope.executor, group);
    const task = createTask({ id, ...group, sortIndex, source: 'manual' }, fields, scope);
    return { task, taskChanges: [createInsertChange(task)] };
  });
  return task;
}
