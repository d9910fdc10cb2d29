import type { Task } from '../../domain/tasks/Task';
import type { SqlExecutor } from '../../platform/Database';
import { JSON_LIST, selectNumber } from '../sql';
import { selectTasks, SIBLING_ORDER, TASK_COLUMNS } from './taskTable';

/** Identifies a list of siblings: the children of `parentId`, or the root tasks of `areaId`. */
export type SiblingGroup = Pick<Task, 'areaId' | 'parentId'>;

/** Returns a recursive CTE named `subtreeIds`: the ids that `rootIdsSql` selects and their descendants. */
export function buildSubtreeIdsCte(rootIdsSql: string): string {
  return `subtreeIds (id) AS (
    ${rootIdsSql}
    UNION SELECT tasks.id FROM subtreeIds CROSS JOIN tasks ON tasks.parentId = subtreeIds.id
  )`;
}

/** Returns the tasks `rootIds` and their descendants, in sibling order. */
export function selectSubtrees(executor: SqlExecutor, rootIds: readonly string[]): Promise<Task[]> {
  return selectTasks(
    executor,
    `WITH RECURSIVE ${buildSubtreeIdsCte(`SELECT value FROM ${JSON_LIST}`)}
     SELECT ${TASK_COLUMNS} FROM subtreeIds CROSS JOIN tasks USING (id) ORDER BY ${SIBLING_ORDER}`,
    [JSON.stringify(rootIds)],
  );
}

export function selectDescendantStatuses(
  executor: SqlExecutor,
  taskId: string,
): Promise<Pick<Task, 'status'>[]> {
  return executor.selectRows(
    `WITH RECURSIVE ${buildSubtreeIdsCte('SELECT id FROM tasks INDEXED BY tasksByParent WHERE parentId = ?')}
     SELECT status FROM subtreeIds CROSS JOIN tasks USING (id)`,
    [taskId],
  );
}

/** Returns the ancestors of `taskId` from its root downwards, followed by the task itself. */
export function selectTaskPath(executor: SqlExecutor, taskId: string): Promise<Task[]> {
  return selectTasks(
    executor,
    `WITH RECURSIVE path (id, distance) AS (
       SELECT ?, 0
       UNION ALL SELECT tasks.parentId, distance + 1 FROM path CROSS JOIN tasks USING (id)
     )
     SELECT ${TASK_COLUMNS} FROM path CROSS JOIN tasks USING (id) ORDER BY distance DESC`,
    [taskId],
  );
}

/** Returns the lowest or highest `sortIndex` in the group, or 0 when it is empty. */
export function selectSortIndexBound(
  executor: SqlExecutor,
  { parentId, areaId }: SiblingGroup,
  bound: 'min' | 'max',
): Promise<number> {
  const sql = `SELECT ${bound}(sortIndex) FROM tasks INDEXED BY tasksByParent WHERE parentId IS ? AND areaId = ?`;
  return selectNumber(executor, sql, [parentId, areaId]);
}

/** Returns the siblings after `task` in order: at most `limit`, or all of them by default. */
export function selectFollowingSiblings(executor: SqlExecutor, task: Task, limit = -1): Promise<Task[]> {
  return selectTasks(
    executor,
    `SELECT ${TASK_COLUMNS} FROM tasks INDEXED BY tasksByParent
     WHERE parentId IS ? AND areaId = ? AND (${SIBLING_ORDER}) > (?, ?, ?)
     ORDER BY ${SIBLING_ORDER} LIMIT ?`,
    [task.parentId, task.areaId, task.sortIndex, task.createdAt, task.id, limit],
  );
}
