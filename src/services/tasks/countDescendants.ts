import { selectSubtrees } from '../../repositories/tasks/taskTreeRepository';
import type { ServiceContext } from '../ServiceContext';

export async function countDescendants(
  { database }: ServiceContext,
  taskId: string,
): Promise<{ totalCount: number; openCount: number }> {
  const subtree = await database.runQuery((executor) => selectSubtrees(executor, [taskId]));
  const descendants = subtree.filter((task) => task.id !== taskId);
  const openCount = descendants.filter((task) => task.status === 'open').length;
  return { totalCount: descendants.length, openCount };
}
