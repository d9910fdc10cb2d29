import type { IsoDate } from '../../domain/dates/isoDate';
import type { TaskListItem } from '../../domain/tasks/Task';
import { selectTodayTasks } from '../../repositories/tasks/taskListRepository';
import type { ServiceContext } from '../ServiceContext';

/** Returns the tasks on the Today screen, by priority and then time. */
export function listTodayTasks({ database }: ServiceContext, today: IsoDate): Promise<TaskListItem[]> {
  return database.runQuery((executor) => selectTodayTasks(executor, today));
}
