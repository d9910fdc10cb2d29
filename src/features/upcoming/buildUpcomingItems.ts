import type { Area } from '../../domain/areas/Area';
import type { IsoDate } from '../../domain/dates/isoDate';
import type { TaskListItem } from '../../domain/tasks/Task';
import { buildTaskRowItems, type TaskRowItem } from '../tasks';

export type TasksByDate = ReadonlyMap<IsoDate | null, readonly TaskListItem[]>;

export type UpcomingItem =
  | TaskRowItem
  | { type: 'day'; key: string; date: IsoDate }
  | { type: 'emptyDay'; key: string }
  | { type: 'undated'; key: string; taskCount: number; isExpanded: boolean };

/** Keeps the order of `tasks`, both of the dates and within a date. */
export function groupTasksByDate(tasks: readonly TaskListItem[]): TasksByDate {
  const tasksByDate = new Map<IsoDate | null, TaskListItem[]>(tasks.map((task) => [task.dueDate, []]));
  for (const task of tasks) tasksByDate.get(task.dueDate)?.push(task);
  return tasksByDate;
}

export function buildUndatedItems(
  tasksByDate: TasksByDate,
  areas: readonly Area[],
  isExpanded: boolean,
): UpcomingItem[] {
  const tasks = tasksByDate.get(null);
  if (!tasks) return [];
  const rows = isExpanded ? buildTaskRowItems(tasks, areas) : [];
  return [{ type: 'undated', key: 'undated', taskCount: tasks.length, isExpanded }, ...rows];
}

/** Returns `startDate` and each later day that has a task, or no items when none of them has one. */
export function buildDayItems(
  tasksByDate: TasksByDate,
  areas: readonly Area[],
  startDate: IsoDate,
): UpcomingItem[] {
  const laterDates = [...tasksByDate.keys()]
    .filter((date) => date !== null)
    .filter((date) => date > startDate);
  if (laterDates.length === 0 && !tasksByDate.has(startDate)) return [];

  return [startDate, ...laterDates].flatMap((date): UpcomingItem[] => {
    const tasks = tasksByDate.get(date);
    const header: UpcomingItem = { type: 'day', key: date, date };
    return tasks
      ? [header, ...buildTaskRowItems(tasks, areas)]
      : [header, { type: 'emptyDay', key: 'emptyDay' }];
  });
}
