import { getTaskDetail, type TaskDetail } from '../../services/tasks/getTaskDetail';
import { useServiceQuery } from '../session';

/** Returns null without `parentId`, and until that task has loaded. */
export function useParentDetail(parentId: string | null): TaskDetail | null {
  const { data: detail } = useServiceQuery(['taskDetail', parentId], async (context) =>
    parentId === null ? null : getTaskDetail(context, parentId),
  );
  return detail?.task.id === parentId ? detail : null;
}
