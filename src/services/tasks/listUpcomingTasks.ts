import type { IsoDate } from '../../domain/dates/isoDate';
import type { TaskListItem } from '../../domain/tasks/Task';
import { selectUpcomingTasks } from '../../repositories/tasks/taskListRepository';
import type { ServiceContext } from '../ServiceContext';

/** Returns the tasks from `today` onwards by date, followed by those without a date. */
export function listUpcomingTasks({ database }: ServiceContext, today: IsoDate): Promise<TaskListItem[]> {
  return database.runQuery((executor) => selectUpcomingTasks(executor, today));
}
