import type { IsoDate } from '../../domain/dates/isoDate';
import { isOverdue } from '../../domain/tasks/carry';
import type { Task } from '../../domain/tasks/Task';
import { listAreas } from '../../services/areas/areaQueries';
import type { ServiceContext } from '../../services/ServiceContext';
import { listTodayTasks } from '../../services/tasks/listTodayTasks';
import { useServiceQuery, useSession } from '../session';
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
  const { data: items, isError } = useServiceQuery(['todayItems', today], (context) =>
    readItems(context, today),
  );

  if (isError || !items) {
    return { today, status: isError ? 'error' : 'loading', items: [], overdueCount: 0 };
  }
  const tasks = items.flatMap((item) => (item.type === 'task' ? item.task : []));
  const overdueCount = tasks.filter((task) => isOverdue(task, today)).length;
  return { today, status: getLoadedStatus(tasks), items, overdueCount };
}

/** A query keeps the identity of each unchanged item in its result, which lets the list skip that row. */
async function readItems(context: ServiceContext, today: IsoDate): Promise<TodayItem[]> {
  const [areas, tasks] = await Promise.all([listAreas(context), listTodayTasks(context, today)]);
  return buildTodayItems(areas, tasks);
}

function getLoadedStatus(tasks: readonly Task[]): PlanStatus {
  if (tasks.length === 0) return 'empty';
  return tasks.some((task) => task.status === 'open') ? 'open' : 'done';
}
