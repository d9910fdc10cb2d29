import { buildOutline, countLevels } from '../../domain/outline/outline';
import type { TaskDestination } from '../../domain/outline/TaskDestination';
import { createTaskUpdate } from '../../domain/tasks/TaskChange';
import { selectSubtrees } from '../../repositories/tasks/taskTreeRepository';
import type { ServiceContext } from '../ServiceContext';
import { runWrite } from '../write/runWrite';
import { requireTask } from './requireTask';
import { addParentChange, findPlacement, resolveSiblingGroup } from './taskPlacement';

/** Moves a task with its subtree. Refuses a cycle and a fifth level. */
export async function moveTask(
  context: ServiceContext,
  taskId: string,
  destination: TaskDestination,
): Promise<void> {
  await runWrite(context, async ({ executor, now }) => {
    const task = await requireTask(executor, taskId);
    const subtree = await selectSubtrees(executor, [taskId]);
    const levelCount = countLevels(buildOutline(subtree));
    const group = await resolveSiblingGroup(executor, destination, { rootId: taskId, levelCount });
    const { sortIndex, siblingChanges } = await findPlacement(executor, group, destination.position);
    const descendantsInOtherArea = subtree.filter(
      ({ id, areaId }) => id !== taskId && areaId !== group.areaId,
    );
    const changes = [
      createTaskUpdate(task, { ...group, sortIndex }, now),
      ...descendantsInOtherArea.map((descendant) =>
        createTaskUpdate(descendant, { areaId: group.areaId }, now),
      ),
      ...siblingChanges.filter(({ before }) => before?.id !== taskId),
    ];
    return { taskChanges: await addParentChange(executor, task, changes) };
  });
}
