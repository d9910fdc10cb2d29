import type { IsoDate } from '../../domain/dates/isoDate';
import type { TaskListItem } from '../../domain/tasks/Task';
import type { SqlExecutor, SqlValue } from '../../platform/Database';
import { IS_IN_ACTIVE_AREA, parseTaskRow, TASK_COLUMNS, type TaskRow } from './taskTable';

/** Priority (high first), then time (untimed last), then the order of creation. */
const DAY_ORDER = `
  CASE tasks.priority WHEN 'high' THEN 0 WHEN 'med' THEN 1 WHEN 'low' THEN 2 ELSE 3 END,
  tasks.dueTime NULLS LAST, tasks.createdAt, tasks.rowid`;

/** Runs `SELECT … FROM tasks` followed by `clauses`, adding each task's parent title. */
async function selectTaskListItems(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<TaskListItem[]> {
  const rows = await executor.selectRows<TaskRow & Pick<TaskListItem, 'parentTitle'>>(
    `SELECT ${TASK_COLUMNS}, (SELECT title FROM tasks AS parent WHERE parent.id = tasks.parentId) AS parentTitle
     FROM tasks ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...parseTaskRow(row), parentTitle: row.parentTitle }));
}

/** Returns open overdue tasks, non-cancelled tasks due `today`, and overdue tasks completed `today`. */
export function selectTodayTasks(executor: SqlExecutor, today: IsoDate): Promise<TaskListItem[]> {
  return selectTaskListItems(
    executor,
    `WHERE rowid IN (
       SELECT rowid FROM tasks INDEXED BY openTasksByDueDate WHERE status = 'open' AND dueDate < ?
       UNION ALL SELECT rowid FROM tasks INDEXED BY tasksByDueDate WHERE dueDate = ? AND status <> 'cancelled'
       UNION ALL SELECT rowid FROM tasks INDEXED BY tasksByCompletedDate
       WHERE completedDate = ? AND dueDate < completedDate
     ) AND ${IS_IN_ACTIVE_AREA}
     ORDER BY ${DAY_ORDER}`,
    [today, today, today],
  );
}

/** Returns the `limit` open tasks of `areaId` that are due first. */
export function selectNextTasks(
  executor: SqlExecutor,
  areaId: string,
  limit: number,
): Promise<TaskListItem[]> {
  return selectTaskListItems(
    executor,
    `INDEXED BY openTasksByArea WHERE status = 'open' AND areaId = ?
     ORDER BY dueDate NULLS LAST, ${DAY_ORDER} LIMIT ?`,
    [areaId, limit],
  );
}

/** Returns non-cancelled tasks due `today` or later by date, then undated tasks that are open or were completed `today`. */
export function selectUpcomingTasks(executor: SqlExecutor, today: IsoDate): Promise<TaskListItem[]> {
  return selectTaskListItems(
    executor,
    `WHERE rowid IN (
       SELECT rowid FROM tasks INDEXED BY tasksByDueDate WHERE dueDate >= ? AND status <> 'cancelled'
       UNION ALL SELECT rowid FROM tasks INDEXED BY openTasksByDueDate WHERE status = 'open' AND dueDate IS NULL
       UNION ALL SELECT rowid FROM tasks INDEXED BY tasksByCompletedDate WHERE completedDate = ? AND dueDate IS NULL
     ) AND ${IS_IN_ACTIVE_AREA}
     ORDER BY dueDate NULLS LAST, ${DAY_ORDER}`,
    [today, today],
  );
}

/** Returns the tasks that contain every one of `terms`: open, then done, then cancelled, each newest first. */
export function selectMatchingTasks(
  executor: SqlExecutor,
  terms: readonly string[],
  limit: number,
): Promise<TaskListItem[]> {
  return selectTaskListItems(
    executor,
    `INDEXED BY tasksForSearch WHERE ${terms.map(() => 'instr(searchText, ?) > 0').join(' AND ')}
     ORDER BY status DESC, updatedAt DESC LIMIT ?`,
    [...terms, limit],
  );
}
