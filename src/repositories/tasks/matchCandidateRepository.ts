import type { IsoDate } from '../../domain/dates/isoDate';
import type { MatchCandidate } from '../../domain/rescan/MatchCandidate';
import type { SqlExecutor } from '../../platform/Database';
import { IS_IN_ACTIVE_AREA } from './taskTable';

/** Returns the tasks of active areas that are open or were completed on `startDate` or later, by due date. */
export function selectMatchCandidates(executor: SqlExecutor, startDate: IsoDate): Promise<MatchCandidate[]> {
  return executor.selectRows<MatchCandidate>(
    `SELECT id, areaId, parentId, title, status, completedDate, originalDueDate, dueTime, createdAt FROM tasks
     WHERE rowid IN (
       SELECT rowid FROM tasks INDEXED BY openTasksByDueDate WHERE status = 'open'
       UNION ALL SELECT rowid FROM tasks INDEXED BY tasksByCompletedDate WHERE completedDate >= ?
     ) AND ${IS_IN_ACTIVE_AREA}
     ORDER BY dueDate IS NULL, dueDate, rowid`,
    [startDate],
  );
}
