import type { AreaOutline } from '../../domain/outline/retainedRoots';
import type { ServiceContext } from '../ServiceContext';
import { getActiveOutline, getFinishedOutline } from './outlineQueries';

/** Queues both reads together, so no write can move a tree from one result to the other. */
export async function getAreaOutline(
  context: ServiceContext,
  areaId: string,
  finishedLimit: number,
): Promise<AreaOutline> {
  const [activeRoots, { roots, totalCount }] = await Promise.all([
    getActiveOutline(context, areaId),
    getFinishedOutline(context, areaId, finishedLimit),
  ]);
  return { activeRoots, finishedRoots: roots, finishedCount: totalCount };
}
