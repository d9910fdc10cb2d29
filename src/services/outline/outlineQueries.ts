import { buildOutline, type OutlineNode } from '../../domain/outline/outline';
import {
  countFinishedRoots,
  selectActiveTrees,
  selectFinishedRootIds,
} from '../../repositories/tasks/outlineRepository';
import { selectSubtrees } from '../../repositories/tasks/taskTreeRepository';
import type { ServiceContext } from '../ServiceContext';

/** Returns the trees of `areaId` that hold an open task. */
export async function getActiveOutline({ database }: ServiceContext, areaId: string): Promise<OutlineNode[]> {
  return buildOutline(await database.runQuery((executor) => selectActiveTrees(executor, areaId)));
}

/** Returns the `limit` most recently finished trees of `areaId`, and how many there are in all. */
export function getFinishedOutline(
  { database }: ServiceContext,
  areaId: string,
  limit: number,
): Promise<{ roots: OutlineNode[]; totalCount: number }> {
  return database.runQuery(async (executor) => {
    const rootIds = await selectFinishedRootIds(executor, areaId, limit);
    const roots = buildOutline(await selectSubtrees(executor, rootIds));
    const rootsById = new Map(roots.map((root) => [root.task.id, root]));
    return {
      roots: rootIds.flatMap((rootId) => rootsById.get(rootId) ?? []),
      totalCount: await countFinishedRoots(executor, areaId),
    };
  });
}
