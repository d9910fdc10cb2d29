import type { IsoDate } from '../../domain/dates/isoDate';
import type { OutlineFields } from '../../domain/outline/outline';
import type { Task } from '../../domain/tasks/Task';
import type { SqlExecutor } from '../../platform/Database';
import { selectNumber } from '../sql';
import { selectTasks, SIBLING_ORDER, TASK_COLUMNS } from './taskTable';
import { buildSubtreeIdsCte } from './taskTreeRepository';

/** CTEs for the root tasks of one area (the parameter) that are open or have an open descendant. */
const ACTIVE_ROOT_IDS_CTES = `
  openPaths (id, parentId) AS (
    SELECT id, parentId FROM tasks INDEXED BY openTasksByArea WHERE status = 'open' AND areaId = ?
    UNION SELECT tasks.id, tasks.parentId FROM openPaths CROSS JOIN tasks ON tasks.id = openPaths.parentId
  ),
  activeRootIds (id) AS (SELECT id FROM openPaths WHERE parentId IS NULL)`;

const FROM_FINISHED_ROOTS = `
  FROM tasks INDEXED BY closedRootsByArea
  WHERE parentId IS NULL AND status <> 'open' AND areaId = ? AND id NOT IN activeRootIds`;

/** Returns each tree of `areaId` that holds an open task, whole and in sibling order. */
export function selectActiveTrees(executor: SqlExecutor, areaId: string): Promise<Task[]> {
  return selectTasks(
    executor,
    `WITH RECURSIVE ${ACTIVE_ROOT_IDS_CTES}, ${buildSubtreeIdsCte('SELECT id FROM activeRootIds')}
     SELECT ${TASK_COLUMNS} FROM subtreeIds CROSS JOIN tasks USING (id) ORDER BY ${SIBLING_ORDER}`,
    [areaId],
  );
}

/** Counts the trees of `areaId` that hold no open task. */
export function countFinishedRoots(executor: SqlExecutor, areaId: string): Promise<number> {
  const sql = `WITH RECURSIVE ${ACTIVE_ROOT_IDS_CTES} SELECT count(*) ${FROM_FINISHED_ROOTS}`;
  return selectNumber(executor, sql, [areaId, areaId]);
}

/** Returns the roots of the `limit` most recently closed trees of `areaId` that hold no open task. */
export async function selectFinishedRootIds(
  executor: SqlExecutor,
  areaId: string,
  limit: number,
): Promise<string[]> {
  const rows = await executor.selectRows<{ id: string }>(
    `WITH RECURSIVE ${ACTIVE_ROOT_IDS_CTES} SELECT id ${FROM_FINISHED_ROOTS}
     ORDER BY coalesce(completedAt, cancelledAt) DESC, id DESC LIMIT ?`,
    [areaId, areaId, limit],
  );
  return rows.map((row) => row.id);
}

/** Returns the trees of `areaId` whose root is open or was completed on `startDate` or later. */
export function selectProgressTrees(
  executor: SqlExecutor,
  areaId: string,
  startDate: IsoDate,
): Promise<OutlineFields[]> {
  const rootIdsSql = `
    SELECT id FROM tasks INDEXED BY openTasksByArea WHERE status = 'open' AND areaId = ? AND parentId IS NULL
    UNION SELECT id FROM tasks INDEXED BY tasksByCompletedDate
    WHERE completedDate >= ? AND areaId = ? AND parentId IS NULL`;
  return executor.selectRows<OutlineFields>(
    `WITH RECURSIVE ${buildSubtreeIdsCte(rootIdsSql)}
     SELECT id, parentId, status, weight FROM subtreeIds CROSS JOIN tasks USING (id)`,
    [areaId, startDate, areaId],
  );
}

export function countOpenTasks(executor: SqlExecutor, areaId: string): Promise<number> {
  const sql = "SELECT count(*) FROM tasks INDEXED BY openTasksByArea WHERE status = 'open' AND areaId = ?";
  return selectNumber(executor, sql, [areaId]);
}
