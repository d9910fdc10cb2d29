import type { RepeatRule } from '../../domain/recurrence/RepeatRule';
import type { Task } from '../../domain/tasks/Task';
import { normalizeForSearch } from '../../domain/text/normalizeText';
import type { SqlExecutor, SqlValue } from '../../platform/Database';
import type { Table } from '../sql';

export type TaskRow = Omit<Task, 'repeatRule' | 'isUnchangedCopy'> & {
  repeatRule: string | null;
  isUnchangedCopy: number;
};

/** The fields that are stored without conversion. */
const PLAIN_COLUMNS = [
  'id',
  'areaId',
  'parentId',
  'sortIndex',
  'title',
  'notes',
  'status',
  'priority',
  'weight',
  'dueDate',
  'dueTime',
  'plannedAt',
  'originalDueDate',
  'carryCount',
  'completedAt',
  'completedDate',
  'cancelledAt',
  'reminderOffsetMin',
  'repeatAnchorDate',
  'nextOccurrenceId',
  'source',
  'createdAt',
  'updatedAt',
] as const;

/** The select list of a `TaskRow`. */
export const TASK_COLUMNS = [...PLAIN_COLUMNS, 'repeatRule', 'isUnchangedCopy']
  .map((column) => `tasks.${column}`)
  .join(', ');

/** The unary plus keeps the query planner from choosing an index on `areaId` for this filter. */
export const IS_IN_ACTIVE_AREA = '+tasks.areaId IN (SELECT id FROM areas WHERE archivedAt IS NULL)';

/** The order of siblings. An occurrence shares the `sortIndex` of the task that created it. */
export const SIBLING_ORDER = 'tasks.sortIndex, tasks.createdAt, tasks.id';

export const TASK_TABLE: Table<Task> = {
  name: 'tasks',
  keyColumn: 'id',
  toColumns: (task) => {
    const columns: Record<string, SqlValue> = {
      repeatRule: task.repeatRule && JSON.stringify(task.repeatRule),
      isUnchangedCopy: Number(task.isUnchangedCopy),
      searchText: normalizeForSearch(`${task.title} ${task.notes ?? ''}`),
    };
    for (const column of PLAIN_COLUMNS) columns[column] = task[column];
    return columns;
  },
};

export function parseTaskRow(row: TaskRow): Task {
  return {
    ...row,
    repeatRule: row.repeatRule === null ? null : (JSON.parse(row.repeatRule) as RepeatRule),
    isUnchangedCopy: row.isUnchangedCopy === 1,
  };
}

/** Runs `sql`, whose select list must be `TASK_COLUMNS`. */
export async function selectTasks(
  executor: SqlExecutor,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Task[]> {
  const rows = await executor.selectRows<TaskRow>(sql, parameters);
  return rows.map(parseTaskRow);
}
