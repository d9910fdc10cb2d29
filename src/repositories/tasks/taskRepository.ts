import type { IsoDate } from '../../domain/dates/isoDate';
import type { ReminderSchedule } from '../../domain/reminders/getReminderInstant';
import type { Task } from '../../domain/tasks/Task';
import type { TaskChange } from '../../domain/tasks/TaskChange';
import type { SqlExecutor } from '../../platform/Database';
import { JSON_LIST, saveChanges } from '../sql';
import { IS_IN_ACTIVE_AREA, selectTasks, TASK_COLUMNS, TASK_TABLE } from './taskTable';

export interface ReminderRow extends ReminderSchedule {
  notificationId: string;
  taskId: string;
  title: string;
}

export function saveTaskChanges(executor: SqlExecutor, changes: readonly TaskChange[]): Promise<void> {
  return saveChanges(executor, TASK_TABLE, changes);
}

export async function selectTask(executor: SqlExecutor, taskId: string): Promise<Task | null> {
  const [task] = await selectTasks(executor, `SELECT ${TASK_COLUMNS} FROM tasks WHERE id = ?`, [taskId]);
  return task ?? null;
}

/** Returns the tasks whose `nextOccurrenceId` is one of `taskIds`. */
export function selectPreviousOccurrences(executor: SqlExecutor, taskIds: string[]): Promise<Task[]> {
  const sql = `SELECT ${TASK_COLUMNS} FROM tasks WHERE nextOccurrenceId IN ${JSON_LIST}`;
  return selectTasks(executor, sql, [JSON.stringify(taskIds)]);
}

export function selectOverdueTasks(executor: SqlExecutor, today: IsoDate): Promise<Task[]> {
  return selectTasks(
    executor,
    `SELECT ${TASK_COLUMNS} FROM tasks INDEXED BY openTasksByDueDate
     WHERE status = 'open' AND dueDate < ? AND ${IS_IN_ACTIVE_AREA}`,
    [today],
  );
}

/** Returns the reminders of open tasks in active areas that are due on `startDate` or later. */
export function selectReminders(executor: SqlExecutor, startDate: IsoDate): Promise<ReminderRow[]> {
  return executor.selectRows<ReminderRow>(
    `SELECT notificationId, id AS taskId, title, dueDate, dueTime, reminderOffsetMin
     FROM tasks INDEXED BY openTasksByDueDate
     WHERE status = 'open' AND dueDate >= ? AND notificationId IS NOT NULL AND ${IS_IN_ACTIVE_AREA}
     ORDER BY id`,
    [startDate],
  );
}
