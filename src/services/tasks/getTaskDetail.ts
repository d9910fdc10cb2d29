import { buildOutline, type OutlineNode } from '../../domain/outline/outline';
import type { Task } from '../../domain/tasks/Task';
import { selectSubtrees, selectTaskPath } from '../../repositories/tasks/taskTreeRepository';
import type { ServiceContext } from '../ServiceContext';

export interface TaskDetail extends OutlineNode {
  /** From the root to the parent. */
  ancestors: Task[];
}

/** Resolves with null when `taskId` does not exist. */
export function getTaskDetail({ database }: ServiceContext, taskId: string): Promise<TaskDetail | null> {
  return database.runQuery(async (executor) => {
    const [node] = buildOutline(await selectSubtrees(executor, [taskId]));
    if (!node) return null;
    const path = await selectTaskPath(executor, taskId);
    return { ...node, ancestors: path.slice(0, -1) };
  });
}
