import type { Area } from '../../domain/areas/Area';
import type { IsoDate } from '../../domain/dates/isoDate';
import { isOverdue } from '../../domain/tasks/carry';
import type { TaskListItem } from '../../domain/tasks/Task';
import { listTodayTasks } from '../../services/tasks/listTodayTasks';
import { listUpcomingTasks } from '../../services/tasks/listUpcomingTasks';
import { useServiceQuery } from '../session';
import { useAreas } from '../tasks';

type TasksByDate = ReadonlyMap<IsoDate | null, readonly TaskListItem[]>;

export interface UpcomingPlan {
  today: IsoDate;
  areas: readonly Area[];
  /** From today onwards, in date order. */
  tasksByDate: TasksByDate;
  /** Also holds the overdue tasks, which are not listed but can repeat on a later day. */
  tasks: readonly TaskListItem[];
}

/** `plan` is null until it has loaded. */
export function useUpcomingPlan(today: IsoDate): { plan: UpcomingPlan | null; isError: boolean } {
  const upcomingQuery = useServiceQuery(['upcomingTasks', today], (context) =>
    listUpcomingTasks(context, today),
  );
  const todayQuery = useServiceQuery(['todayTasks', today], (context) => listTodayTasks(context, today));
  const areasQuery = useAreas();
  const isError = upcomingQuery.isError || todayQuery.isError || areasQuery.isError;
  if (isError || !upcomingQuery.data || !todayQuery.data || !areasQuery.data) return { plan: null, isError };

  const plan = {
    today,
    areas: areasQuery.data,
    tasksByDate: groupTasksByDate(upcomingQuery.data),
    tasks: [...todayQuery.data.filter((task) => isOverdue(task, today)), ...upcomingQuery.data],
  };
  return { plan, isError };
}

function groupTasksByDate(tasks: readonly TaskListItem[]): TasksByDate {
  const tasksByDate = new Map<IsoDate | null, TaskListItem[]>(tasks.map((task) => [task.dueDate, []]));
  for (const task of tasks) tasksByDate.get(task.dueDate)?.push(task);
  return tasksByDate;
}
