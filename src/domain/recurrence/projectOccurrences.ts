import { addDaysToIsoDate, type DateRange, type IsoDate } from '../dates/isoDate';
import type { Task } from '../tasks/Task';
import { getNextOccurrenceDate } from './getNextOccurrenceDate';

/** A later date of a repeating task's schedule. No task exists for it yet. */
export interface ProjectedOccurrence {
  date: IsoDate;
  /** The open occurrence. */
  task: Task;
}

/** Returns the dates in `range`, after `today`, on which the open repeating `tasks` will come back. */
export function projectOccurrences(
  tasks: readonly Task[],
  range: DateRange,
  today: IsoDate,
): ProjectedOccurrence[] {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  return tasks
    .filter(
      (task) => task.status === 'open' && task.repeatRule !== null && !hasRepeatingAncestor(task, tasksById),
    )
    .flatMap((task) => listLaterDates(task, range).map((date) => ({ date, task })))
    .filter(({ date }) => date > today);
}

function hasRepeatingAncestor({ parentId }: Task, tasksById: ReadonlyMap<string, Task>): boolean {
  const parent = parentId === null ? undefined : tasksById.get(parentId);
  return parent !== undefined && (parent.repeatRule !== null || hasRepeatingAncestor(parent, tasksById));
}

function listLaterDates(task: Task, { startDate, endDate }: DateRange): IsoDate[] {
  const { repeatRule, repeatAnchorDate, dueDate, nextOccurrenceId } = task;
  // A reopened task can already have a next occurrence, which continues the schedule in its place.
  if (repeatRule === null || repeatAnchorDate === null || dueDate === null || nextOccurrenceId !== null)
    return [];

  const dates: IsoDate[] = [];
  let date = getNextOccurrenceDate(repeatRule, repeatAnchorDate, startDate);
  while (date <= endDate) {
    if (date > dueDate) dates.push(date);
    date = getNextOccurrenceDate(repeatRule, repeatAnchorDate, addDaysToIsoDate(date, 1));
  }
  return dates;
}
