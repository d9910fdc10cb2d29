import { daysInWeek } from 'date-fns/constants';
import { addDaysToIsoDate, type IsoDate } from '../../domain/dates/isoDate';
import { projectOccurrences } from '../../domain/recurrence/projectOccurrences';
import type { Task } from '../../domain/tasks/Task';
import { buildTaskRowItems, type TaskRowItem } from '../tasks';
import type { UpcomingPlan } from './useUpcomingPlan';

export interface ProjectionItem extends Pick<TaskRowItem, 'key' | 'isFirst' | 'isLast'> {
  type: 'projection';
  task: Task;
}

export type UpcomingItem =
  | TaskRowItem
  | ProjectionItem
  | { type: 'day'; key: string; date: IsoDate }
  | { type: 'emptyDay'; key: string }
  | { type: 'undated'; key: string; taskCount: number; isExpanded: boolean };

export function buildUndatedItems({ tasksByDate, areas }: UpcomingPlan, isExpanded: boolean): UpcomingItem[] {
  const tasks = tasksByDate.get(null);
  if (!tasks) return [];
  const rows = isExpanded ? buildTaskRowItems(tasks, areas) : [];
  return [{ type: 'undated', key: 'undated', taskCount: tasks.length, isExpanded }, ...rows];
}

/**
 * Returns `startDate` and each later day that has a task, or no items when none of them has one.
 * Repeating tasks are projected over the first week only, because their schedules never end.
 */
export function buildDayItems(plan: UpcomingPlan, startDate: IsoDate): UpcomingItem[] {
  const endDate = addDaysToIsoDate(startDate, daysInWeek - 1);
  const occurrences = projectOccurrences(plan.tasks, { startDate, endDate }, plan.today);
  const plannedDates = [...plan.tasksByDate.keys(), ...occurrences.map(({ date }) => date)]
    .filter((date) => date !== null)
    .filter((date) => date >= startDate);
  if (plannedDates.length === 0) return [];

  return [...new Set([startDate, ...plannedDates])].sort().flatMap((date): UpcomingItem[] => {
    const projectedTasks = occurrences
      .filter((occurrence) => occurrence.date === date)
      .map(({ task }) => task);
    return [{ type: 'day', key: date, date }, ...buildDayRows(plan, date, projectedTasks)];
  });
}

function buildDayRows(
  { tasksByDate, areas }: UpcomingPlan,
  date: IsoDate,
  projectedTasks: readonly Task[],
): UpcomingItem[] {
  const rows = [
    ...buildTaskRowItems(tasksByDate.get(date) ?? [], areas),
    ...projectedTasks.map((task) => ({ type: 'projection' as const, key: `${date}/${task.id}`, task })),
  ];
  if (rows.length === 0) return [{ type: 'emptyDay', key: 'emptyDay' }];
  return rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }));
}
