import { selectDescendantStatuses } from '../../repositories/tasks/taskTreeRepository';
import type { ServiceContext } from '../ServiceContext';

export async function countDescendants(
  { database }: ServiceContext,
  taskId: string,
): Promise<{ totalCount: number; openCount: number }> {
  const descendants = await database.runQuery((executor) => selectDescendantStatuses(executor, taskId));
  const openCount = descendants.filter((task) => task.status === 'open').length;
  return { totalCount: descendants.length, openCount };
}
