import type { IsoDate } from '../../domain/dates/isoDate';
import { isOverdue } from '../../domain/tasks/carry';
import type { Task } from '../../domain/tasks/Task';
import { listTodayTasks } from '../../services/tasks/listTodayTasks';
import { useServiceQuery, useSession } from '../session';
import { useAreas } from '../tasks';
import { buildTodayItems, type TodayItem } from './buildTodayItems';

export type PlanStatus = 'loading' | 'error' | 'empty' | 'open' | 'done';

interface TodayPlan {
  today: IsoDate;
  status: PlanStatus;
  items: TodayItem[];
  overdueCount: number;
}

export function useTodayPlan(): TodayPlan {
  const today = useSession((state) => state.today);
  const tasksQuery = useServiceQuery(['todayTasks', today], (context) => listTodayTasks(context, today));
  const areasQuery = useAreas();

  const tasks = tasksQuery.data;
  const areas = areasQuery.data;
  if (tasksQuery.isError || areasQuery.isError) return { today, status: 'error', items: [], overdueCount: 0 };
  if (!tasks || !areas) return { today, status: 'loading', items: [], overdueCount: 0 };
  return {
    today,
    status: getLoadedStatus(tasks),
    items: buildTodayItems(areas, tasks),
    overdueCount: tasks.filter((task) => isOverdue(task, today)).length,
  };
}

function getLoadedStatus(tasks: readonly Task[]): PlanStatus {
  if (tasks.length === 0) return 'empty';
  return tasks.some((task) => task.status === 'open') ? 'open' : 'done';
}
