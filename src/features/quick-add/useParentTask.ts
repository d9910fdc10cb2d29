import type { Task } from '../../domain/tasks/Task';
import { getTaskDetail } from '../../services/tasks/getTaskDetail';
import { useServiceQuery } from '../session';

/** Returns null without `parentId`, and until that task has loaded. */
export function useParentTask(parentId: string | null): Task | null {
  const { data: detail } = useServiceQuery(['taskDetail', parentId], async (context) =>
    parentId === null ? null : getTaskDetail(context, parentId),
  );
  return detail?.task.id === parentId ? detail.task : null;
}
